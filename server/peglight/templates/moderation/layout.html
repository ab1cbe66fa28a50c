{% extends "base.html" %}
{% block head %}
<meta name="robots" content="noindex">
<link rel="stylesheet" href="{{ url_for('static', filename='moderation.css') }}">
{% endblock %}
{% block body %}
<header class="top-bar">
  <a class="brand" href="{{ url_for('moderation.show_queue') }}">
    <img src="{{ url_for('static', filename='logo.svg') }}" alt="" width="32" height="32">Peglight
  </a>
  <nav class="segments" aria-label="Sections">
    {% for endpoint, label in [("moderation.show_queue", "Queue"), ("moderation.show_history", "History")] %}
    <a href="{{ url_for(endpoint) }}" {% if request.endpoint == endpoint %}aria-current="page"{% endif %}>{{ label }}</a>
    {% endfor %}
  </nav>
  <form method="post" action="{{ url_for('moderator_sign_in.sign_out') }}">
    <input type="hidden" name="csrf_token" value="{{ csrf_token() }}">
    <span class="muted">{{ g.moderator.email }}</span>
    <button class="button">Sign out</button>
  </form>
</header>
<main class="page">
  {% for category, message in get_flashed_messages(with_categories=true) %}
  <p class="notice {{ category }}" role="{{ 'alert' if category == 'error' else 'status' }}">{{ message }}</p>
  {% endfor %}
  {% block content %}{% endblock %}
</main>
<datalist id="reasons">
  <option value="This isn't bead art."></option>
  <option value="This is someone else's work."></option>
  <option value="This is advertising or spam."></option>
  <option value="This is offensive or unsuitable for all ages."></option>
  <option value="This shows personal details."></option>
  <option value="The picture doesn't match the pattern."></option>
</datalist>
{% endblock %}
