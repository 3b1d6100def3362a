{% load web_ui %}
<p class="notice {% if restriction.ends_at %}warning{% else %}error{% endif %}">
  {% icon restriction.kind %}
  {% if restriction.ends_at %}Suspended until {{ restriction.ends_at|timestamp }}{% else %}Banned{% endif %}
  · {{ restriction.get_reason_display }} · by {{ restriction.moderator.name }}
</p>
