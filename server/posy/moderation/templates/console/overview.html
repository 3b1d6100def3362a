{% extends "console/layout.html" %}
{% load web_ui %}

{% block title %}Overview{% endblock %}

{% block header %}
  <div class="grow">
    <h1>Hello, {{ user.name }}</h1>
    <p class="secondary">Here is what is waiting for a decision.</p>
  </div>
{% endblock %}

{% block content %}
  <div class="queue-cards">
    {% for queue, statistics in queue_statistics %}
      <a class="card queue-card stack" href="{{ queue.next_item_url }}">
        <span class="art {{ queue.art_color }}">{% icon queue.slug %}</span>
        <div>
          <p class="figure">{{ statistics.item_count }}</p>
          <h2>{{ queue.title }}</h2>
          <p class="caption">
            {% if statistics.item_count %}Longest wait: {{ statistics.oldest_waiting_since|elapsed }}{% else %}All caught up{% endif %}
          </p>
        </div>
      </a>
    {% endfor %}
  </div>
  <div class="section-header row">
    <h2 class="grow">Recent activity</h2>
    <a href="{% url 'console:audit-log' %}">See all</a>
  </div>
  {% include "console/partials/audit_table.html" %}
{% endblock %}
