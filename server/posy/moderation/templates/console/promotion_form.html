{% extends "console/layout.html" %}
{% load web_ui %}

{% block title %}Promotion{% endblock %}

{% block header %}
  <a class="button square" href="{% url 'console:promotions' %}" aria-label="Back to Promotions">{% icon "back" %}</a>
  <h1 class="grow">{% if promotion_id %}Edit promotion{% else %}New promotion{% endif %}</h1>
{% endblock %}

{% block content %}
  <form class="card form-card stack" method="post">
    {% csrf_token %}
    {% include "partials/field.html" with field=form.title %}
    {% include "partials/field.html" with field=form.body %}
    <div class="field-row">
      {% include "partials/field.html" with field=form.action_label %}
      {% include "partials/field.html" with field=form.art %}
    </div>
    {% include "partials/field.html" with field=form.url %}
    <div class="field-row">
      {% include "partials/field.html" with field=form.language %}
      {% include "partials/field.html" with field=form.ends_at %}
    </div>
    <label class="checkbox">{{ form.is_active }} {{ form.is_active.label }}</label>
    <div class="row">
      <button class="button primary">Save promotion</button>
      {% if promotion_id %}<button class="button danger" type="button" data-dialog="delete-dialog">Delete</button>{% endif %}
    </div>
  </form>
  {% if promotion_id %}
    <dialog id="delete-dialog" aria-labelledby="delete-title">
      <form class="stack" method="post" action="{% url 'console:delete-promotion' promotion_id %}">
        {% csrf_token %}
        <h2 id="delete-title">Delete this promotion?</h2>
        <p class="secondary">This can't be undone. To pause it instead, clear “Show to free members”.</p>
        {% include "console/partials/dialog_buttons.html" with action="delete" label="Delete" %}
      </form>
    </dialog>
  {% endif %}
{% endblock %}
