{% load web_ui %}
{% for error in form.non_field_errors %}
  <p class="notice error" role="alert">{% icon "warning" %} {{ error }}</p>
{% endfor %}
