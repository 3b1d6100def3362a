{% extends "console/review_layout.html" %}

{% block item %}
  <section class="card stack">
    <h2>A message with a blocked term</h2>
    {% include "console/partials/chat_messages.html" with selected_id=item.id selected_label="Flagged" %}
  </section>
  {% include "console/partials/profile_card.html" %}
{% endblock %}

{% block decision %}
  <p class="caption">The message was delivered. Dismissing leaves it in the chat.</p>
  <form method="post">
    {% csrf_token %}
    {% include "console/partials/action_button.html" with action="dismiss" label="Dismiss" icon_name="check" shortcut="d" %}
  </form>
  {% include "console/partials/member_actions.html" %}
{% endblock %}
