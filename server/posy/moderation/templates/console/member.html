{% extends "console/layout.html" %}
{% load web_ui %}

{% block title %}Member{% endblock %}

{% block header %}
  <a class="button square" href="{% url 'console:members' %}" aria-label="Back to Members">{% icon "back" %}</a>
  <div class="grow">
    <div class="row">
      <h1>{% include "console/partials/member_name.html" %}</h1>
      {% include "console/partials/state_badge.html" %}
    </div>
    <p class="secondary">{{ member.email|default:"No email address" }}{% if member.city_name %} · <bdi>{{ member.city_name }}</bdi>{% endif %}</p>
  </div>
  {% if open_report_count %}
    <a class="button primary" href="{% url 'console:review-reports' member.id %}">{% icon "reports" %} Review {{ open_report_count }} open report{{ open_report_count|pluralize }}</a>
  {% endif %}
{% endblock %}

{% block content %}
  {% if restriction %}{% include "console/partials/restriction_notice.html" %}{% endif %}
  <div class="review">
    <div class="stack">
      {% include "console/partials/profile_card.html" %}
      {% if entries %}{% include "console/partials/audit_table.html" with is_member_hidden=True %}{% endif %}
    </div>
    <div class="stack">
      {% if restriction or available_sanctions or removable_content %}
        <section class="card decision stack tight">
          <h2>Actions</h2>
          {% if restriction %}
            <form method="post">
              {% csrf_token %}
              {% include "console/partials/action_button.html" with action="reinstate" label="Reinstate" icon_name="reinstate" variant="primary" %}
            </form>
          {% endif %}
          {% include "console/partials/member_actions.html" %}
        </section>
      {% endif %}
      {% include "console/partials/history_card.html" %}
    </div>
  </div>
{% endblock %}
