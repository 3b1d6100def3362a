{% load web_ui %}
<div class="card empty-state stack">
  <span class="art large {{ art_color }}">{% icon icon_name %}</span>
  <h2>{{ title }}</h2>
  <p class="secondary">{{ text }}</p>
</div>
