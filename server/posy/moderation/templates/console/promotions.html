{% extends "console/layout.html" %}
{% load web_ui %}

{% block title %}Promotions{% endblock %}

{% block header %}
  <div class="grow">
    <h1>Promotions</h1>
    <p class="secondary">In-house ads that free members see in Discover and Plans.</p>
  </div>
  <a class="button primary" href="{% url 'console:new-promotion' %}">{% icon "plus" %} New promotion</a>
{% endblock %}

{% block content %}
  {% if promotions %}
    <div class="card table-card">
      <table>
        <thead>
          <tr><th>Promotion</th><th>Language</th><th>Status</th><th>Ends</th></tr>
        </thead>
        <tbody>
          {% for promotion in promotions %}
            <tr>
              <td>
                <a class="row-link" href="{% url 'console:promotion' promotion.id %}">{{ promotion.title }}</a>
                <p class="caption">{{ promotion.body }}</p>
              </td>
              <td class="compact-cell">{{ promotion.language|upper|default:"All" }}</td>
              <td class="compact-cell">
                {% if promotion.ends_at and promotion.ends_at <= now %}<span class="badge">Ended</span>
                {% elif promotion.is_active %}<span class="badge success">Running</span>
                {% else %}<span class="badge warning">Paused</span>{% endif %}
              </td>
              <td class="compact-cell secondary">{{ promotion.ends_at|date:"j M Y"|default:"No end" }}</td>
            </tr>
          {% endfor %}
        </tbody>
      </table>
    </div>
  {% else %}
    {% include "console/partials/empty_state.html" with icon_name="promotions" art_color="lilac" title="No promotions yet" text="Free members see no ads until you add one." %}
  {% endif %}
{% endblock %}
