{% extends "console/layout.html" %}

{% block title %}Audit log{% endblock %}

{% block header %}
  <div class="grow">
    <h1>Audit log</h1>
    <p class="secondary">Every decision, sign-in and view of a selfie or an ID.</p>
  </div>
{% endblock %}

{% block content %}
  <form class="inline-form row">
    {% for field in form %}{% include "partials/field.html" %}{% endfor %}
    <button class="button">Filter</button>
  </form>
  {% if page %}
    {% include "console/partials/audit_table.html" with entries=page %}
    {% include "console/partials/pagination.html" %}
  {% else %}
    {% include "console/partials/empty_state.html" with icon_name="audit" art_color="mint" title="No entries" text="Nothing matches. Try another action or moderator." %}
  {% endif %}
{% endblock %}
