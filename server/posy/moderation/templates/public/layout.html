{% extends "base.html" %}
{% load static %}

{% block head %}
  <link rel="stylesheet" href="{% static 'moderation/css/public.css' %}">
{% endblock %}

{% block body %}
  <header class="brand">
    <img src="{% static 'moderation/mark.svg' %}" alt="" width="40" height="40"> Posy
  </header>
  <main class="card stack {% block main_class %}{% endblock %}">
    {% block content %}{% endblock %}
  </main>
  <footer>
    <nav aria-label="Policies">
      <a href="{% url 'terms' %}">Terms</a>
      <a href="{% url 'privacy' %}">Privacy</a>
      <a href="{% url 'child-safety' %}">Child safety</a>
      <a href="{% url 'delete-account' %}">Delete account</a>
    </nav>
  </footer>
{% endblock %}
