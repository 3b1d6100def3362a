{% load static %}<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{% block title %}{% endblock %} · Posy</title>
    <link rel="icon" href="{% static 'moderation/mark.svg' %}">
    <link rel="stylesheet" href="{% static 'moderation/css/base.css' %}">
    <link rel="stylesheet" href="{% static 'moderation/css/components.css' %}">
    {% block head %}{% endblock %}
  </head>
  <body>
    {% block body %}{% endblock %}
  </body>
</html>
