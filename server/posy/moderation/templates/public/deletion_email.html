{% extends "public/layout.html" %}
{% load web_ui %}

{% block title %}Delete your account{% endblock %}

{% block content %}
  <h1>Delete your account</h1>
  <p class="secondary">We'll email you a code to check that it's you. Nothing is deleted until you enter it.</p>
  <ul>
    <li>Your profile, photos, voice notes, likes and matches are deleted.</li>
    <li>Upcoming Plans that you host are cancelled.</li>
    <li>Your messages stay, from “Deleted member”.</li>
    <li>Content in a report is kept for 90 days after its review.</li>
  </ul>
  <form class="stack" method="post" action="{% url 'delete-account' %}">
    {% csrf_token %}
    {% include "partials/form_errors.html" %}
    {% include "partials/field.html" with field=form.email %}
    <button class="button primary large">Send me a code</button>
  </form>
  <p class="caption">
    Deleting doesn't cancel Posy Premium: do that in your app store.
    Can't get the email? Delete your account in the app's Settings, or write to {% support_link %}.
  </p>
{% endblock %}
