{% extends "public/layout.html" %}
{% load web_ui %}

{% block title %}Privacy policy{% endblock %}
{% block main_class %}document{% endblock %}

{% block content %}
  <h1>Privacy policy</h1>
  <p class="secondary">What Posy keeps, who sees it, and how you stay in control.</p>
  <h2>What we keep</h2>
  <p>Your email address, birth date, profile, approximate location, swipes, Plans, messages, reports and subscription status. We use them only to run Posy and to keep it safe.</p>
  <h2>Your selfie and ID</h2>
  <p>Only a moderator sees them, and each view is logged. Both are deleted as soon as she has decided.</p>
  <h2>Your location</h2>
  <p>It is rounded to about a kilometre before it leaves your phone. Other members see only a distance in whole kilometres.</p>
  <h2>What other members see</h2>
  <p>Your first name, age, photos, bio, interests and vibe, and what you post in chats and Plans. Never your email address or birth date.</p>
  <h2>What moderators see</h2>
  <p>Your account, new photos, and a message that is reported or contains a blocked term, with the messages around it. A report about a match includes your latest messages with each other. A message that you delete stays hidden on our servers for 14 days, and can be included during that time.</p>
  <h2>Ads</h2>
  <p>Ads are our own and chosen only by language. We don't sell your data or track you across other apps.</p>
  <h2>Export and deletion</h2>
  <p>You can export your data in Settings, and delete your account there or <a href="{% url 'delete-account' %}">on the web</a>. Your messages then show as from “Deleted member”. Content in a report is kept for 90 days after its review. After a ban we keep a coded form of your sign-in, so that the ban holds. We do the same while you're suspended or a report about you awaits review.</p>
  <h2>Contact</h2>
  <p>{% support_link %}</p>
{% endblock %}
