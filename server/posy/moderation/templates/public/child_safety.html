{% extends "public/layout.html" %}
{% load web_ui %}

{% block title %}Child safety standards{% endblock %}
{% block main_class %}document{% endblock %}

{% block content %}
  <h1>Child safety standards</h1>
  <p class="secondary">Posy is for adults only, and has no tolerance for child sexual abuse or exploitation.</p>
  <h2>Only adults can join</h2>
  <p>Every member gives her birth date, and a moderator checks it against her ID before anyone can see her or chat with her. We close the account of anyone under 18.</p>
  <h2>What is never allowed</h2>
  <ul>
    <li>Any content that sexualises a child, whether real, edited or generated.</li>
    <li>Grooming, sextortion, trafficking, or using Posy to get access to a child.</li>
    <li>Asking for, offering or linking to any of these.</li>
  </ul>
  <h2>How to tell us</h2>
  <p>Choose Report on the profile, message or Plan, then pick Safety. Nobody learns who sent a report. If you aren't a member, write to {% support_link %}. If a child is in danger right now, call your local emergency number first.</p>
  <h2>What we do</h2>
  <p>We remove the content, ban the account and keep the evidence. We report child sexual abuse material to the authorities, as the law requires.</p>
  <h2>Our child safety contact</h2>
  <p>{% support_link %}</p>
{% endblock %}
