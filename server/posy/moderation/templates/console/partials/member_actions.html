{% if removable_content %}
  {% include "console/partials/action_button.html" with dialog="remove-dialog" label="Remove content" icon_name="remove" shortcut="r" %}
  {% include "console/partials/decision_dialog.html" with action="remove" label="Remove content" explanation="It is removed for everyone and she is told. This can't be undone." %}
{% endif %}
{% if "warning" in available_sanctions %}
  {% include "console/partials/action_button.html" with dialog="warning-dialog" label="Warn" icon_name="warning" shortcut="w" %}
  {% include "console/partials/decision_dialog.html" with action="warning" label="Warn" explanation="She has to acknowledge the warning before she carries on." %}
{% endif %}
{% if "suspension" in available_sanctions %}
  {% include "console/partials/action_button.html" with dialog="suspension-dialog" label="Suspend" icon_name="suspension" shortcut="s" %}
  {% include "console/partials/decision_dialog.html" with action="suspension" label="Suspend" explanation="She is locked out and hidden at once. Her matches and Plans stay, and she can appeal." %}
{% endif %}
{% if "ban" in available_sanctions %}
  {% include "console/partials/action_button.html" with dialog="ban-dialog" label="Ban" icon_name="ban" shortcut="b" variant="danger" %}
  {% if member.state == "deleted" %}
    {% include "console/partials/decision_dialog.html" with action="ban" label="Ban" explanation="She has deleted her account. A ban stops her from joining again with the same email, Apple or Google account." %}
  {% else %}
    {% include "console/partials/decision_dialog.html" with action="ban" label="Ban" explanation="She is locked out at once. Her matches end and her upcoming Plans are cancelled for good. She can appeal." %}
  {% endif %}
{% endif %}
