{% load web_ui %}
{% if member.public_photo_ids %}
  <img class="avatar" src="{{ member.public_photo_ids.0|media_url:'thumbnail' }}" alt="">
{% else %}
  <span class="avatar">{% icon "person" %}</span>
{% endif %}
