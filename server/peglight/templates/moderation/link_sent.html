{% extends "dialog.html" %}
{% block title %}Check your email{% endblock %}
{% block content %}
<p class="muted">If <strong>{{ email }}</strong> belongs to a moderator, a sign-in link is on its way. It works once, for 15 minutes.</p>
<a class="button" href="{{ url_for('moderator_sign_in.show_form') }}">Use another address</a>
{% endblock %}
