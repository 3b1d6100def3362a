{% load web_ui %}
<a class="sidebar-link" href="{% url route %}" {% if shortcut %}data-shortcut="{{ shortcut }}"{% endif %} {% if section == name %}aria-current="page"{% endif %}>
  {% icon name %} {{ label }}
</a>
