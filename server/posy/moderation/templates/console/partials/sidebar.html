{% load static web_ui %}
<header class="sidebar">
  <div class="sidebar-content stack">
    <a class="brand" href="{% url 'console:overview' %}">
      <img src="{% static 'moderation/mark.svg' %}" alt="" width="32" height="32">
      Posy <span class="badge">Console</span>
    </a>
    <nav aria-label="Console">
      {% include "console/partials/sidebar_link.html" with name="overview" route="console:overview" label="Overview" shortcut="0" %}
      <h2>Review</h2>
      {% for queue, statistics in queue_statistics %}
        <a class="sidebar-link" href="{{ queue.url }}" data-shortcut="{{ forloop.counter }}" {% if section == queue.slug %}aria-current="page"{% endif %}>
          {% icon queue.slug %} <span class="grow">{{ queue.title }}</span>
          {% if statistics.item_count %}<span class="badge">{{ statistics.item_count }}</span>{% endif %}
        </a>
      {% endfor %}
      <h2>Manage</h2>
      {% include "console/partials/sidebar_link.html" with name="members" route="console:members" label="Members" shortcut="/" %}
      {% include "console/partials/sidebar_link.html" with name="terms" route="console:blocked-terms" label="Blocked terms" %}
      {% include "console/partials/sidebar_link.html" with name="promotions" route="console:promotions" label="Promotions" %}
      {% include "console/partials/sidebar_link.html" with name="audit" route="console:audit-log" label="Audit log" %}
    </nav>
    <div class="grow"></div>
    <button class="sidebar-link" data-dialog="shortcuts-dialog" data-shortcut="?">
      {% icon "keyboard" %} <span class="grow">Shortcuts</span> <kbd aria-hidden="true">?</kbd>
    </button>
    <form class="sidebar-account row" method="post" action="{% url 'console:sign-out' %}">
      {% csrf_token %}
      <div class="grow"><strong>{{ user.name }}</strong><p class="caption">Moderator</p></div>
      <button class="button square" aria-label="Sign out" title="Sign out">{% icon "logout" %}</button>
    </form>
  </div>
</header>
