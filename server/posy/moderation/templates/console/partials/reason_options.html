<fieldset>
  <legend>Reason{% if member.state != "deleted" %}, which she will see{% endif %}</legend>
  <div class="options {{ layout }}">
    {% for value, label in reasons %}
      <label class="checkbox option">
        <input type="radio" name="reason" value="{{ value }}" required data-shortcut="{{ forloop.counter }}" {% if value == suggested_reason %}checked autofocus{% endif %}>
        <span class="grow">{{ label }}</span> <kbd aria-hidden="true">{{ forloop.counter }}</kbd>
      </label>
    {% endfor %}
  </div>
</fieldset>
