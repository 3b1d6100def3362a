{% extends "console/layout.html" %}
{% load web_ui %}

{% block title %}Members{% endblock %}

{% block header %}
  <div class="grow">
    <h1>Members</h1>
    <p class="secondary">See a member's history, or act without a report.</p>
  </div>
{% endblock %}

{% block content %}
  <form class="inline-form row" role="search">
    {% include "partials/field.html" with field=form.query %}
    <button class="button primary">{% icon "search" %} Search</button>
  </form>
  {% if members %}
    <div class="card table-card">
      <table>
        <thead>
          <tr><th>Member</th><th>Email</th><th>Status</th><th>Joined</th></tr>
        </thead>
        <tbody>
          {% for member in members %}
            <tr>
              <td class="member-cell">
                <div class="row">
                  {% include "console/partials/avatar.html" %}
                  <div class="grow">
                    <a class="row-link" href="{% url 'console:member' member.id %}">{% include "console/partials/member_name.html" %}</a>
                    <p class="caption"><bdi>{{ member.city_name }}</bdi></p>
                  </div>
                </div>
              </td>
              <td>{{ member.email|default:"" }}</td>
              <td class="compact-cell">{% include "console/partials/state_badge.html" %}</td>
              <td class="compact-cell secondary">{{ member.created_at|date:"j M Y" }}</td>
            </tr>
          {% endfor %}
        </tbody>
      </table>
    </div>
    {% if members|length == page_size %}<p class="secondary">These are the newest {{ page_size }}. Search by email to find anyone else.</p>{% endif %}
  {% elif query %}
    {% include "console/partials/empty_state.html" with icon_name="members" art_color="peach" title="No one found" text="Try the start of her first name, or her whole email address." %}
  {% else %}
    {% include "console/partials/empty_state.html" with icon_name="members" art_color="peach" title="Find a member" text="Type the start of her first name, her whole email address or her member id." %}
  {% endif %}
{% endblock %}
