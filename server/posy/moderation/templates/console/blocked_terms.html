{% extends "console/layout.html" %}
{% load web_ui %}

{% block title %}Blocked terms{% endblock %}

{% block header %}
  <div class="grow">
    <h1>Blocked terms</h1>
    <p class="secondary">Refused in names, bios and Plans. A chat message that contains one is queued for review.</p>
  </div>
{% endblock %}

{% block content %}
  <form class="inline-form row" method="post">
    {% csrf_token %}
    {% include "partials/field.html" with field=form.term %}
    <button class="button primary">{% icon "plus" %} Add</button>
  </form>
  {% if terms %}
    <section class="card stack">
      <div>
        <h2>{{ terms|length }} term{{ terms|pluralize }}</h2>
        <p class="caption">Matched as whole words, in any case.</p>
      </div>
      <div class="row">
        {% for term in terms %}
          <form class="term row" method="post" action="{% url 'console:remove-blocked-term' term.id %}">
            {% csrf_token %}
            <bdi>{{ term.term }}</bdi>
            <button class="button quiet" aria-label="Remove {{ term.term }}">{% icon "close" %}</button>
          </form>
        {% endfor %}
      </div>
    </section>
  {% else %}
    {% include "console/partials/empty_state.html" with icon_name="terms" art_color="sun" title="No blocked terms yet" text="Add a word or phrase above. It is matched as whole words, in any case." %}
  {% endif %}
{% endblock %}
