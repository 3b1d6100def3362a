{% extends "console/layout.html" %}
{% load web_ui %}

{% block title %}{{ queue.title }}{% endblock %}

{% block header %}
  <div class="grow">
    <h1>{{ queue.title }}</h1>
    <p class="secondary">{{ queue.description }}</p>
  </div>
  {% if rows %}
    <a class="button primary" href="{{ queue.next_item_url }}" data-shortcut="n" aria-keyshortcuts="n">Start reviewing <kbd aria-hidden="true">N</kbd></a>
  {% endif %}
{% endblock %}

{% block content %}
  {% if rows %}
    <div class="card table-card">
      <table>
        <thead>
          <tr><th>Member</th><th>To review</th><th>Status</th><th>Waiting</th></tr>
        </thead>
        <tbody>
          {% for item, item_url, colleague in rows %}
            <tr>
              <td class="member-cell">
                <div class="row">
                  {% include "console/partials/avatar.html" with member=item.member %}
                  <div class="grow">
                    <a class="row-link" href="{{ item_url }}">{% include "console/partials/member_name.html" with member=item.member %}</a>
                    <p class="caption"><bdi>{{ item.member.city_name }}</bdi></p>
                  </div>
                </div>
              </td>
              <td><bdi>{{ item.summary|truncatechars:90 }}</bdi></td>
              <td class="compact-cell">
                {% include "console/partials/state_badge.html" with member=item.member %}
                {% if colleague %}<span class="badge">{{ colleague.name }} has it open</span>{% endif %}
              </td>
              <td class="compact-cell secondary">{{ item.waiting_since|elapsed|capfirst }}</td>
            </tr>
          {% endfor %}
        </tbody>
      </table>
    </div>
    {% include "console/partials/pagination.html" %}
  {% else %}
    {% include "console/partials/empty_state.html" with icon_name=queue.slug art_color=queue.art_color title="All caught up" text="Nothing is waiting here. The numbers in the menu show where you can help next." %}
  {% endif %}
{% endblock %}
