{% load web_ui %}
<div class="card table-card" role="region" aria-label="Audit entries" tabindex="0">
  <table>
    <thead>
      <tr>
        <th>Action</th>
        {% if not is_member_hidden %}<th>Member</th>{% endif %}
        <th>Moderator</th>
        <th>When</th>
      </tr>
    </thead>
    <tbody>
      {% for entry in entries %}
        <tr>
          <td><strong>{{ entry.get_action_display }}</strong>{% if entry.detail %} <span class="secondary">· {{ entry.detail }}</span>{% endif %}</td>
          {% if not is_member_hidden %}
            <td>{% if entry.member %}<a href="{% url 'console:member' entry.member_id %}">{% include "console/partials/member_name.html" with member=entry.member %}</a>{% endif %}</td>
          {% endif %}
          <td class="compact-cell">{{ entry.moderator.name }}</td>
          <td class="compact-cell secondary">{{ entry.created_at|timestamp }}</td>
        </tr>
      {% endfor %}
    </tbody>
  </table>
</div>
