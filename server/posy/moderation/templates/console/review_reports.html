{% extends "console/review_layout.html" %}

{% block item %}
  {% for report in reports %}{% include "console/partials/report_card.html" %}{% endfor %}
  {% include "console/partials/profile_card.html" %}
{% endblock %}

{% block decision %}
  <p class="caption">
    Closes {{ reports|length }} report{{ reports|pluralize }}{% if member.is_auto_hidden %} and ends the auto-hide{% endif %}.
    {% if member.state == "deleted" %}She can't join again until you decide.{% else %}She never learns who reported her.{% endif %}
  </p>
  <form method="post">
    {% csrf_token %}
    <input type="hidden" name="report_ids" value="{{ report_ids }}">
    {% include "console/partials/action_button.html" with action="dismiss" label="Dismiss" icon_name="check" shortcut="d" %}
  </form>
  {% include "console/partials/member_actions.html" %}
{% endblock %}
