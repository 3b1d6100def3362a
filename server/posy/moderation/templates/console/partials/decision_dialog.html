{% load web_ui %}
<dialog id="{{ action }}-dialog" class="wide" aria-labelledby="{{ action }}-title">
  <form class="stack" method="post">
    {% csrf_token %}
    {% if report_ids %}<input type="hidden" name="report_ids" value="{{ report_ids }}">{% endif %}
    <div class="stack tight">
      <h2 id="{{ action }}-title">{{ label }}{% if action != "remove" %} <bdi>{{ member.first_name|default:"this member" }}</bdi>{% endif %}</h2>
      <p class="secondary">{{ explanation }}</p>
    </div>
    {% if action != "remove" %}{% include "console/partials/reason_options.html" with layout="two-columns" %}{% endif %}
    {% if action == "suspension" %}
      <fieldset>
        <legend>Length</legend>
        <div class="options inline">
          {% for days, duration_label in suspension_durations %}
            <label class="checkbox option"><input type="radio" name="duration_days" value="{{ days }}" {% if days == 7 %}checked{% endif %}> {{ duration_label }}</label>
          {% endfor %}
        </div>
      </fieldset>
    {% endif %}
    {% if removable_content %}
      <fieldset>
        <legend>{% if action == "remove" %}Content to remove{% else %}Also remove{% endif %}</legend>
        <div class="options wrapping">
          {% for content in removable_content %}
            <label class="checkbox option {% if not content.media_id %}full-width{% endif %}">
              <input type="checkbox" name="content_ids" value="{{ content.id }}" {% if content.is_reported %}checked{% endif %}>
              {% if content.media_id %}
                <img src="{{ content.media_id|media_url:'thumbnail' }}" alt="{{ content.label }}">
              {% else %}
                {{ content.label }} <bdi class="secondary truncated">{{ content.text }}</bdi>
              {% endif %}
            </label>
          {% endfor %}
        </div>
      </fieldset>
    {% endif %}
    {% if action != "remove" %}
      <div class="field">
        <label for="{{ action }}-note">Note for moderators (optional)</label>
        <input id="{{ action }}-note" name="note" maxlength="{{ note_length }}" autocomplete="off">
      </div>
    {% endif %}
    {% include "console/partials/dialog_buttons.html" %}
  </form>
</dialog>
