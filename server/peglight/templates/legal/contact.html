{% extends "legal/layout.html" %}
{% block title %}Contact{% endblock %}
{% block content %}
<p>Write to us about a problem, a privacy request or a moderator's decision.</p>
<h2>Reporting content</h2>
<p>The quickest way is Report, on the post or the artist's profile. A person looks at it within 24 hours.</p>
<h2>Copyright</h2>
<p>If a post uses your work without permission, send us its title, the artist's name and where we can see your original. You don't need an account.</p>
{% endblock %}
