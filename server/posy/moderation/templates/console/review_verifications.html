{% extends "console/review_layout.html" %}
{% load web_ui %}

{% block item %}
  <section class="card stack" aria-label="Selfie and ID">
    <div class="documents">
      <figure>
        <figcaption>Selfie</figcaption>
        <a href="{% url 'console:selfie' item.id %}" target="_blank"><img class="document-image" src="{% url 'console:selfie' item.id %}" alt="Selfie"></a>
      </figure>
      <figure>
        <figcaption>ID</figcaption>
        <a href="{% url 'console:id-image' item.id %}" target="_blank"><img class="document-image" src="{% url 'console:id-image' item.id %}" alt="ID"></a>
      </figure>
    </div>
    <p class="caption row">{% icon "lock" %} <span class="grow">Each view is logged. Both images are deleted when you decide.</span></p>
  </section>
  {% include "console/partials/profile_card.html" %}
{% endblock %}

{% block decision %}
  <p class="caption">Check that the selfie, ID and photos show one woman, and that the birth dates match.</p>
  <form method="post">
    {% csrf_token %}
    <input type="hidden" name="photo_ids" value="{{ photos|join:',' }}">
    {% include "console/partials/action_button.html" with action="approve" label="Approve" icon_name="check" shortcut="a" variant="primary" %}
  </form>
  {% include "console/partials/action_button.html" with dialog="reject-dialog" label="Reject" icon_name="close" shortcut="r" %}
  <dialog id="reject-dialog" aria-labelledby="reject-title">
    <form class="stack" method="post">
      {% csrf_token %}
      <div class="stack tight">
        <h2 id="reject-title">Reject <bdi>{{ member.first_name }}</bdi></h2>
        <p class="secondary">{% if attempt_number < max_attempt_count %}She can send a new selfie and ID.{% else %}This was her last attempt, so the rejection is final.{% endif %}</p>
      </div>
      {% include "console/partials/reason_options.html" %}
      {% include "console/partials/dialog_buttons.html" with action="reject" label="Reject" %}
    </form>
  </dialog>
{% endblock %}

{% block details %}
  <section class="card stack">
    <h2>What she told us</h2>
    <dl class="facts">
      <dt>First name</dt><dd><bdi>{{ member.first_name }}</bdi></dd>
      <dt>Birth date</dt><dd>{{ member.birth_date|date:"j F Y" }}</dd>
      <dt>Age</dt><dd>{{ member.age }}</dd>
      <dt>Attempt</dt><dd>{{ attempt_number }} of {{ max_attempt_count }}</dd>
    </dl>
    {% for attempt in earlier_attempts %}
      <p class="notice warning">{{ attempt.decided_at|date:"j M" }}: {{ attempt.get_reason_display }}</p>
    {% endfor %}
  </section>
{% endblock %}
