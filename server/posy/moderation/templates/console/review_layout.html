{% extends "console/layout.html" %}
{% load web_ui %}

{% block title %}{{ queue.title }}{% endblock %}

{% block header %}
  <a class="button square" href="{{ queue.url }}" aria-label="Back to {{ queue.title }}">{% icon "back" %}</a>
  <div class="grow">
    <div class="row">
      <h1>{% include "console/partials/member_name.html" %}</h1>
      {% include "console/partials/state_badge.html" %}
    </div>
    <p class="secondary">Waiting for {{ item.waiting_since|elapsed }} · <a href="{% url 'console:member' member.id %}">Member page</a></p>
  </div>
  <a class="button" href="{{ queue.next_item_url }}?after={{ item.id }}" data-shortcut="n" aria-keyshortcuts="n">Skip <kbd aria-hidden="true">N</kbd></a>
{% endblock %}

{% block content %}
  {% if colleague %}
    <p class="notice info">{% icon "person" %} {{ colleague.name }} has this open too. The first decision counts.</p>
  {% endif %}
  <div class="review">
    <div class="stack">{% block item %}{% endblock %}</div>
    <div class="stack">
      <section class="card decision stack tight">
        <h2>Decision</h2>
        {% block decision %}{% endblock %}
      </section>
      {% block details %}{% include "console/partials/history_card.html" %}{% endblock %}
    </div>
  </div>
{% endblock %}
