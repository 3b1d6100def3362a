{% extends "public/layout.html" %}
{% load web_ui %}

{% block title %}Terms of use{% endblock %}
{% block main_class %}document{% endblock %}

{% block content %}
  <h1>Terms of use</h1>
  <p class="secondary">By using Posy you agree to these terms and to the community guidelines in the app.</p>
  <h2>Who can join</h2>
  <p>Posy is for women aged 18 and over. You may have one account, under your own first name and with your own photos. We check a selfie and an ID before you can chat or join Plans.</p>
  <h2>How to behave</h2>
  <p>Posy is for friendship, not dating or selling. Harassment, hate speech and inappropriate content are not tolerated.</p>
  <h2>Your content</h2>
  <p>What you post stays yours. You allow us to store it and to show it to other members, so that Posy works. Only post what you have the right to share.</p>
  <h2>Meeting in person</h2>
  <p>Members organise Plans, not Posy. Verification can't guarantee how someone behaves, so use your judgement and meet in public.</p>
  <h2>Moderation</h2>
  <p>We may remove content, and warn, suspend or ban a member who breaks these terms. You can appeal a suspension or a ban in the app.</p>
  <h2>Posy Premium</h2>
  <p>Premium is billed by your app store and renews until you cancel it there. A free trial becomes a paid subscription unless you cancel before it ends. Deleting your account doesn't cancel it.</p>
  <h2>Leaving</h2>
  <p>You can <a href="{% url 'delete-account' %}">delete your account</a> at any time.</p>
  <h2>Contact</h2>
  <p>{% support_link %}</p>
{% endblock %}
