{% extends "public/layout.html" %}

{% block title %}This page expired{% endblock %}

{% block content %}
  <h1>This page expired</h1>
  <p class="secondary">Nothing was changed. Go back, reload the page and try again. Posy's forms need cookies.</p>
{% endblock %}
