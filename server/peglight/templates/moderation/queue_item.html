{% import "moderation/macros.html" as macros %}
{% set row, post, member, urgency = item.row, item.post, item.member, item.get_urgency(now) %}
{% set heading = post.title if post else (row.display_name or member.display_name) %}
<article class="card item" id="item-{{ row.id }}" data-urgency="{{ urgency }}" aria-label="{{ heading }}">
  <div class="figures">
    {% if post %}
      {{ macros.render_figure(url_for(".show_image", key=post.image_key, variant="thumbnail"), url_for(".show_image", key=post.image_key, variant="full"), "Image") }}
      {% if post.kind == "pattern" %}
        {% set pattern_url = url_for(".show_pattern", post_id=post.id) %}
        {{ macros.render_figure(pattern_url, pattern_url, "Pattern data") }}
      {% endif %}
    {% else %}
      <figure>
        <div class="profile">{{ macros.render_avatar(member.display_name, member.avatar_key, "large") }}{{ member.display_name }}</div>
        <figcaption class="section-label">Public now</figcaption>
      </figure>
      {% if item.kind == "profile" %}
      <figure>
        <div class="profile">
          {% if row.avatar_key %}
          <a href="{{ url_for('.show_image', key=row.avatar_key, variant='full') }}" target="_blank">{{ macros.render_avatar(heading, row.avatar_key, "large") }}</a>
          {% else %}
          {{ macros.render_avatar(heading, member.avatar_key, "large") }}
          {% endif %}
          {{ heading }}
        </div>
        <figcaption class="section-label">Requested</figcaption>
      </figure>
      {% endif %}
    {% endif %}
  </div>

  <div class="details">
    <div class="badges">
      {% if item.kind == "report" %}
      <span class="badge">Reported {{ "post" if post else "artist" }}</span>
      {% elif post %}
      <span class="badge">{{ "New pattern" if post.kind == "pattern" else "New finished piece" }}</span>
      {% else %}
      <span class="badge">Profile change</span>
      {% endif %}
      <span class="badge {{ urgency }}">
        {%- if urgency == "escalated" %}Escalated · {{ (now - row.due_at) | format_duration }} overdue
        {%- else %}Waiting {{ (now - row.created_at) | format_duration }}{% endif -%}
      </span>
    </div>

    <h2><bdi>{{ heading }}</bdi></h2>
    {% if post %}
    <p class="byline muted">
      {{ macros.render_avatar(member.display_name, member.avatar_key) }}
      <span class="facts">
        <bdi>{{ member.display_name }}</bdi>
        {% if post.kind == "pattern" %}
        <span>{{ "IP" if post.category == "ip" else post.category | capitalize }} · {{ "{:,}".format(post.bead_total) }} {{ "bead" if post.bead_total == 1 else "beads" }}</span>
        {% endif %}
      </span>
    </p>
    {% elif item.kind == "profile" %}
    <p class="muted">New {{ [row.display_name and "name", row.avatar_key and "avatar"] | select | join(" and ") }}</p>
    {% endif %}

    {% if item.kind == "report" %}
    <div class="report">
      <p><strong>{{ row.reason | capitalize }}</strong> <span class="muted">reported by {{ row.reporter.display_name if row.reporter else "a deleted account" }}</span></p>
      {% if row.note %}<blockquote dir="auto">{{ row.note }}</blockquote>{% endif %}
      <p class="facts muted small">
        <span>Filed {{ macros.render_time(row.created_at) }}</span>
        <span>Due {{ macros.render_time(row.due_at) }}</span>
      </p>
    </div>
    {% endif %}

    <div class="actions">
      {% if item.kind == "report" %}
        {% call macros.render_decision_form(item.kind, row.id, "dismiss", selected_kind) %}<button class="button primary">Dismiss report</button>{% endcall %}
        {% if post %}
        {{ macros.render_remove_post_action(item.kind, row.id, selected_kind) }}
        {% else %}
        {{ macros.render_reason_action(item.kind, row.id, "remove", selected_kind, "Remove this name and avatar?", "The member gets a generated name. Their posts stay.") }}
        {% endif %}
      {% else %}
        {% call macros.render_decision_form(item.kind, row.id, "approve", selected_kind) %}<button class="button primary">Approve</button>{% endcall %}
        {{ macros.render_reason_action(item.kind, row.id, "reject", selected_kind, "Reject this " ~ ("post" if post else "change") ~ "?", "The member can read your reason in the app.") }}
      {% endif %}
      {{ macros.render_reason_action(item.kind, row.id, "ban", selected_kind, "Ban " ~ member.display_name ~ "?", "They're signed out and can't sign in again. Their posts, name and avatar are removed for good.") }}
    </div>
    <p class="closed-note muted">Already decided, edited or deleted.</p>
  </div>
</article>
