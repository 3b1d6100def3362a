{% load web_ui %}
{% with state=member.current_state %}
  {# The name of a deleted member already says so. #}
  {% if state != "deleted" %}
    <span class="badge {% if state == 'verified' %}info{% elif state == 'suspended' or state == 'pending_review' %}warning{% elif state == 'banned' or state == 'rejected' %}error{% endif %}">{{ state|humanize_key }}</span>
  {% endif %}
{% endwith %}
{% if member.is_auto_hidden %}<span class="badge error">{% icon "hidden" %} Auto-hidden</span>{% endif %}
