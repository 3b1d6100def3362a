{% extends "public/layout.html" %}

{% block title %}Sign in{% endblock %}

{% block content %}
  <div class="stack tight">
    <h1>Moderator sign-in</h1>
    <p class="secondary">Use your password and the 6-digit code from your authenticator app.</p>
  </div>
  <form class="stack" method="post">
    {% csrf_token %}
    {% include "partials/form_errors.html" %}
    {% for field in form %}{% include "partials/field.html" %}{% endfor %}
    <button class="button primary large">Sign in</button>
  </form>
{% endblock %}
