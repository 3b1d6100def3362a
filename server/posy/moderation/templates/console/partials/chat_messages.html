{% load web_ui %}
<div class="evidence stack tight">
  {% for item in chat_messages %}
    <div class="message {% if not item.is_from_target %}other-sender{% endif %} {% if item.id == selected_id|stringformat:'s' %}selected{% endif %}">
      <p class="caption">
        <strong><bdi>{{ item.sender_name|default:"Deleted member" }}</bdi></strong> · {{ item.sent_at|timestamp }}
        {% if item.is_deleted %}· <strong>Deleted by its sender</strong>{% endif %}
        {% if item.id == selected_id|stringformat:"s" %}· <strong>{{ selected_label }}</strong>{% endif %}
      </p>
      {% if item.media_id and item.kind == "voice" %}
        <audio controls preload="metadata" src="{{ item.media_id|media_url:'audio' }}" aria-label="Voice note"></audio>
      {% elif item.media_id %}
        <a href="{{ item.media_id|media_url:'full' }}" target="_blank"><img src="{{ item.media_id|media_url:'thumbnail' }}" alt="Photo sent in the chat"></a>
      {% elif item.kind != "text" %}
        <span class="badge">{{ item.kind|humanize_key }}</span>
      {% endif %}
      {% if item.text %}<p class="member-text">{{ item.text }}</p>{% endif %}
    </div>
  {% endfor %}
</div>
