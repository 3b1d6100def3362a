{% load web_ui %}
<div class="photo-grid">
  {% for photo in photos %}
    <a href="{{ photo.media_id|media_url:'full' }}" target="_blank">
      <img src="{{ photo.media_id|media_url:'thumbnail' }}" alt="Profile photo {{ forloop.counter }}">
    </a>
  {% endfor %}
</div>
