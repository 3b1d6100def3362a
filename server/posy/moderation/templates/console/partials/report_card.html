{% load web_ui %}
<article class="card stack">
  <div class="row">
    {% include "console/partials/avatar.html" with member=report.reporter %}
    <div class="grow">
      <h2>{{ report.get_reason_display }}</h2>
      <p class="caption">
        {% if report.message_id %}Message{% elif report.plan_id %}Plan{% else %}Profile{% endif %} reported by
        <a href="{% url 'console:member' report.reporter_id %}"><bdi>{{ report.reporter.first_name|default:"Deleted member" }}</bdi></a>
        · {{ report.created_at|elapsed }} ago
      </p>
    </div>
  </div>
  {% if report.note %}<blockquote class="member-text">{{ report.note }}</blockquote>{% endif %}
  {% with evidence=report.evidence %}
    {% if not evidence %}
      <p class="secondary">The evidence was deleted 90 days after the review.</p>
    {% elif evidence.plan %}
      <div class="evidence stack tight">
        <p class="caption">The Plan, when it was reported · <bdi>{{ evidence.plan.area_name }}</bdi></p>
        <h3 class="member-text">{{ evidence.plan.title }}</h3>
        {% if evidence.plan.description %}<p class="member-text">{{ evidence.plan.description }}</p>{% endif %}
      </div>
    {% elif not report.message_id %}
      <div class="evidence stack tight">
        <p class="caption">The profile of <bdi>{{ evidence.first_name }}</bdi>, when it was reported</p>
        <div class="photo-grid compact">
          {% for media_id in evidence.photo_ids %}
            <a href="{{ media_id|media_url:'full' }}" target="_blank"><img src="{{ media_id|media_url:'thumbnail' }}" alt="Reported photo {{ forloop.counter }}"></a>
          {% endfor %}
        </div>
        {% if evidence.bio %}<p class="member-text">{{ evidence.bio }}</p>{% endif %}
      </div>
    {% endif %}
    {% if evidence.messages %}
      {% include "console/partials/chat_messages.html" with chat_messages=evidence.messages selected_id=report.message_id selected_label="Reported" %}
    {% endif %}
  {% endwith %}
</article>
