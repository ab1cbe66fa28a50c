{% extends "base.html" %}
{% block body %}
<main class="dialog">
  <div class="card">
    <img src="{{ url_for('static', filename='logo.svg') }}" alt="" width="72" height="72">
    <h1>{{ self.title() }}</h1>
    {% block content %}{% endblock %}
  </div>
</main>
{% endblock %}
