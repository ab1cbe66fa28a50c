{% set counts, total = summary.counts, summary.counts.values() | sum %}
<div id="summary" data-updates-url="{{ url_for('.show_queue_updates', kind=selected_kind, version=summary.version) }}">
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
