{# Submits `action` at once, or opens the dialog with the id `dialog`. #}
{% load web_ui %}
<button class="button {{ variant }}" {% if dialog %}type="button" data-dialog="{{ dialog }}"{% else %}name="action" value="{{ action }}"{% endif %} {% if shortcut %}data-shortcut="{{ shortcut }}" aria-keyshortcuts="{{ shortcut }}"{% endif %}>
  {% icon icon_name %} {{ label }}
  {% if shortcut %}<kbd aria-hidden="true">{{ shortcut|upper }}</kbd>{% endif %}
</button>
