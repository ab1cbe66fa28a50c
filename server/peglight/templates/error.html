{% extends "dialog.html" %}
{% set heading, explanation = {
  400: ("This form has expired", "Nothing changed. Reload the page and try again."),
  404: ("Page not found", "The address may be mistyped, or the content was deleted."),
  429: ("Too many attempts", "Wait a while, then try again."),
  503: ("Peglight is unavailable", "The server can't reach its storage right now. Try again in a minute."),
}.get(status, ("Something went wrong", "Try again in a minute.")) %}
{% block title %}{{ heading }}{% endblock %}
{% block content %}
<p class="muted">{{ explanation }}</p>
{% if request.path.startswith("/moderation") %}
<a class="button primary" href="{{ url_for('moderation.show_queue') }}">Back to the queue</a>
{% else %}
<a class="button primary" href="{{ url_for('legal.show_page', page='contact') }}">Contact us</a>
{% endif %}
{% endblock %}
