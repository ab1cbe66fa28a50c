{% extends "moderation/layout.html" %}
{% import "moderation/macros.html" as macros %}
{% block title %}Queue{% endblock %}
{% block head %}
{{ super() }}
<link rel="stylesheet" href="{{ url_for('static', filename='queue.css') }}">
<script type="module" src="{{ url_for('static', filename='queue.js') }}"></script>
{% endblock %}
{% block content %}
<div class="page-title">
  <h1>Queue</h1>
  <span class="connection" id="connection" role="status">Connecting…</span>
</div>
{% include "moderation/queue_content.html" %}
{% set subject = {"post": "posts", "profile": "profile changes", "report": "reports"}.get(selected_kind, "posts, profile changes and reports") %}
{{ macros.render_empty_state("All caught up", "New " ~ subject ~ " appear here as they arrive.") }}
{% endblock %}
