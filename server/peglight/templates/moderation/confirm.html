{% extends "dialog.html" %}
{% block title %}Welcome back{% endblock %}
{% block content %}
<p class="muted">You'll stay signed in on this browser for 12 hours.</p>
<form method="post" action="{{ url_for('moderator_sign_in.confirm_link') }}">
  <input type="hidden" name="csrf_token" value="{{ csrf_token() }}">
  <input type="hidden" name="token" value="{{ token }}">
  <button class="button primary" autofocus>Sign in</button>
</form>
{% endblock %}
