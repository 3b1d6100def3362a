{% extends "console/review_layout.html" %}
{% load web_ui %}

{% block item %}
  <figure class="card">
    <figcaption>New photo</figcaption>
    <img class="document-image tall" src="{{ photo.media_id|media_url:'full' }}" alt="The photo to review">
  </figure>
  {% include "console/partials/profile_card.html" %}
{% endblock %}

{% block decision %}
  <p class="caption">A rejected photo is deleted, and she is told.</p>
  <form class="stack tight" method="post">
    {% csrf_token %}
    {% include "console/partials/action_button.html" with action="approve" label="Approve" icon_name="check" shortcut="a" variant="primary" %}
    {% include "console/partials/action_button.html" with action="reject" label="Reject" icon_name="close" shortcut="r" %}
  </form>
{% endblock %}
