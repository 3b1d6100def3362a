{% extends "public/layout.html" %}
{% load web_ui %}

{% block title %}Delete your account{% endblock %}

{% block content %}
  {% if was_deleted %}
    <span class="art large mint">{% icon "check" %}</span>
    <h1>Your account is deleted</h1>
    <p class="secondary">Your profile and photos are gone, and you're signed out on every phone. Thank you for being part of Posy.</p>
  {% else %}
    <span class="art large sky">{% icon "mail" %}</span>
    <h1>No account uses that email</h1>
    <p class="secondary">If you joined with Apple or Google, your account may use another address.</p>
    <a class="button large" href="{% url 'delete-account' %}">Try another email</a>
  {% endif %}
{% endblock %}
