{% extends "moderation/layout.html" %}
{% import "moderation/macros.html" as macros %}
{% set total = counts.values() | sum %}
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
<div id="summary">
  <p class="muted">
    {% if total %}{{ "{:,}".format(total) }} waiting, oldest first{% else %}Nothing is waiting{% endif %}
    {%- if items | length < counts.get(selected_kind, total) %}. Showing the first {{ items | length }}{% endif %}
  </p>
  <nav class="chips" aria-label="Filter">
    {% for kind, label in [(none, "All"), ("post", "Posts"), ("profile", "Profiles"), ("report", "Reports")] %}
    <a class="button" href="{{ url_for('.show_queue', kind=kind) }}" {% if kind == selected_kind %}aria-current="page"{% endif %}>
      {{ label }} <span class="count">{{ "{:,}".format(counts.get(kind, total)) }}</span>
    </a>
    {% endfor %}
  </nav>
</div>
<div class="items" id="items">
  {% for item in items %}{% include "moderation/queue_item.html" %}{% endfor %}
</div>
{{ macros.render_empty_state("All caught up", "New posts, profile changes and reports appear here as they arrive.") }}
{% endblock %}
