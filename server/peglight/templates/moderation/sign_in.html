{% extends "dialog.html" %}
{% block title %}Moderation{% endblock %}
{% block content %}
<p class="muted">We'll email you a link that signs you in.</p>
<form method="post" action="{{ url_for('moderator_sign_in.request_link') }}">
  <input type="hidden" name="csrf_token" value="{{ csrf_token() }}">
  <label>
    Email
    <input type="email" name="email" value="{{ request.form.email }}" autocomplete="email" required autofocus>
  </label>
  {% if error %}<p class="error-text" role="alert">{{ error }}</p>{% endif %}
  <button class="button primary">Email me a link</button>
</form>
{% endblock %}
