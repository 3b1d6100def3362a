{% extends "public/layout.html" %}
{% load web_ui %}

{% block title %}Check your email{% endblock %}

{% block content %}
  <h1>Check your email</h1>
  <p class="secondary">We sent a 6-digit code to <strong>{{ form.email.value }}</strong>. It works for 10 minutes.</p>
  <form class="stack" method="post" action="{% url 'confirm-deletion' %}">
    {% csrf_token %}
    {{ form.email }}
    {% include "partials/field.html" with field=form.code %}
    <p class="notice warning">{% icon "warning" %} This is permanent. We can't bring your account back.</p>
    <button class="button primary large">Delete my account</button>
    <a class="button quiet" href="{% url 'delete-account' %}">Start again</a>
  </form>
{% endblock %}
