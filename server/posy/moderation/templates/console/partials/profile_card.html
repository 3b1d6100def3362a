{% load web_ui %}
<section class="card stack">
  <h2>Profile</h2>
  {% if photos %}{% include "console/partials/photo_grid.html" %}{% endif %}
  {% if member.bio %}<p class="member-text">{{ member.bio }}</p>{% endif %}
  {% if member.interests %}
    <div class="row">
      {% for interest in member.interests %}<span class="badge">{{ interest|humanize_key }}</span>{% endfor %}
    </div>
  {% endif %}
  {% if not photos and not member.bio and not member.interests %}<p class="secondary">{% if member.state == "deleted" %}Her profile was deleted with her account.{% else %}There is nothing on this profile.{% endif %}</p>{% endif %}
</section>
