{% extends "moderation/layout.html" %}
{% import "moderation/macros.html" as macros %}
{% set labels = {"approve": "Approved", "reject": "Rejected", "remove": "Removed", "dismiss": "Report dismissed", "ban": "Banned"} %}
{% block title %}History{% endblock %}
{% block content %}
<div class="page-title"><h1>History</h1></div>
<p class="muted">Every decision, newest first</p>
{% if page.items %}
<ol class="card history">
  {% for decision in page.items %}
  {% set post = decision.post if decision.post and decision.post.state != "deleted" %}
  {% set member_name = decision.member.display_name if decision.member else "Deleted account" %}
  <li>
    {% if post %}
    <img class="art" src="{{ url_for('.show_image', key=post.image_key, variant='thumbnail') }}" alt="" loading="lazy">
    {% else %}
    {{ macros.render_avatar(member_name, decision.member and decision.member.avatar_key) }}
    {% endif %}
    <div class="history-text">
      <span class="badge {{ decision.action }}">{{ labels[decision.action] }}</span>
      <p>
        {% if decision.post %}
        <strong><bdi>{{ post.title if post else "Deleted post" }}</bdi></strong> <span class="muted">by {{ member_name }}</span>
        {% else %}
        <strong>{{ member_name }}</strong>
        {% endif %}
      </p>
      {% if decision.reason %}<p>{{ decision.reason }}</p>{% endif %}
      <p class="facts muted small">
        <span>{{ decision.moderator.email }}</span>
        {{ macros.render_time(decision.created_at) }}
        {% if decision.action == "ban" and decision.member %}<span>Member {{ decision.member_id }}</span>{% endif %}
      </p>
    </div>
    {% if post and post.state == "approved" and decision.action == "approve" %}
    {{ macros.render_remove_post_action("post", post.id, "history") }}
    {% endif %}
  </li>
  {% endfor %}
</ol>
{% if page.next_cursor %}<a class="button" href="{{ url_for('.show_history', cursor=page.next_cursor) }}">Older decisions</a>{% endif %}
{% else %}
{{ macros.render_empty_state("No decisions yet", "Each decision is listed here, with who made it and when.") }}
{% endif %}
{% endblock %}
