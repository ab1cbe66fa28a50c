{% extends "base.html" %}
{% block body %}
<main class="document">
  <nav class="segments" aria-label="Legal pages">
    {% for name in ["terms", "privacy", "contact"] %}
    <a href="{{ url_for('legal.show_page', page=name) }}" {% if name == page %}aria-current="page"{% endif %}>{{ name | capitalize }}</a>
    {% endfor %}
  </nav>
  <h1>{{ self.title() }}</h1>
  {% block content %}{% endblock %}
  <address class="card">
    <strong>{{ config.OPERATOR_NAME }}</strong>
    <span class="muted">{{ config.OPERATOR_ADDRESS }}</span>
    <a href="mailto:{{ config.OPERATOR_EMAIL }}">{{ config.OPERATOR_EMAIL }}</a>
  </address>
</main>
{% endblock %}
