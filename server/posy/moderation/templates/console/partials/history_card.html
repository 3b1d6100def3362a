{% load web_ui %}
<section class="card stack">
  <h2>History</h2>
  <dl class="facts">
    <dt>Joined</dt><dd>{{ member.created_at|date:"j M Y" }}</dd>
    <dt>Blocked by</dt><dd>{{ block_count }} member{{ block_count|pluralize }}</dd>
    <dt>Reports she sent</dt><dd>{{ filed_report_count }}</dd>
  </dl>
  {% if sanctions or decided_reports %}
    <ul class="history stack tight">
      {% for sanction in sanctions %}
        <li>
          <strong>{{ sanction.get_kind_display }}</strong> · {{ sanction.get_reason_display }}
          <p class="caption">
            {{ sanction.created_at|date:"j M Y" }} by {{ sanction.moderator.name }}
            {% if sanction.lifted_at %}· ended {{ sanction.lifted_at|date:"j M" }}{% elif sanction.ends_at %}· until {{ sanction.ends_at|date:"j M" }}{% endif %}
          </p>
          {% if sanction.note %}<p class="caption member-text">“{{ sanction.note }}”</p>{% endif %}
        </li>
      {% endfor %}
      {% for report in decided_reports %}
        <li>
          <strong>Report {{ report.status }}</strong> · {{ report.get_reason_display }}
          <p class="caption">{{ report.reviewed_at|date:"j M Y" }}</p>
        </li>
      {% endfor %}
    </ul>
  {% else %}
    <p class="notice success">{% icon "shield" %} No earlier reports or sanctions</p>
  {% endif %}
</section>
