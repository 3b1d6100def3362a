{% load web_ui %}
{% with state=member.current_state %}
  <span class="badge {% if state == 'verified' %}info{% elif state == 'suspended' or state == 'pending_review' %}warning{% elif state == 'banned' or state == 'rejected' %}error{% endif %}">{{ state|humanize_key }}</span>
{% endwith %}
{% if member.is_auto_hidden %}<span class="badge error">{% icon "hidden" %} Auto-hidden</span>{% endif %}
