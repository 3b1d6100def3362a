{% extends "console/review_layout.html" %}
{% load web_ui %}

{% block item %}
  <section class="card stack">
    <h2>Her appeal</h2>
    <blockquote class="member-text">{{ appeal.text }}</blockquote>
    {% include "console/partials/restriction_notice.html" %}
  </section>
  {% for report in reports %}{% include "console/partials/report_card.html" %}{% endfor %}
  {% include "console/partials/profile_card.html" %}
{% endblock %}

{% block decision %}
  <p class="caption">She has one appeal. Ended matches and cancelled Plans don't come back.</p>
  <form class="stack tight" method="post">
    {% csrf_token %}
    {% include "console/partials/action_button.html" with action="accept" label="Reinstate" icon_name="reinstate" shortcut="a" variant="primary" %}
    {% include "console/partials/action_button.html" with action="decline" label="Decline" icon_name="close" shortcut="r" %}
  </form>
{% endblock %}
