{% extends "base.html" %}
{% load static web_ui %}

{% block head %}
  <link rel="stylesheet" href="{% static 'moderation/css/console.css' %}">
  <link rel="stylesheet" href="{% static 'moderation/css/review.css' %}">
  <script type="module" src="{% static 'moderation/console.js' %}"></script>
{% endblock %}

{% block body %}
  {% include "console/partials/sidebar.html" %}
  <main class="stack">
    <div class="page-header row">{% block header %}{% endblock %}</div>
    {% for message in messages %}
      <p class="notice {{ message.level_tag }}" role="status">
        {% if message.level_tag == "success" %}{% icon "check" %}{% else %}{% icon "warning" %}{% endif %}
        {{ message }}
      </p>
    {% endfor %}
    {% block content %}{% endblock %}
  </main>
  {% include "console/partials/shortcuts_dialog.html" %}
{% endblock %}
