{% macro render_time(time) -%}
<time datetime="{{ time.isoformat() }}">{{ time | format_time }}</time>
{%- endmacro %}

{% macro render_avatar(name, key, size="") -%}
{% if key %}
<img class="avatar {{ size }}" src="{{ url_for('moderation.show_image', key=key, variant='thumbnail') }}" alt="Avatar of {{ name }}" loading="lazy">
{% else %}
<span class="avatar {{ size }}" aria-hidden="true">{{ name[0] | upper }}</span>
{% endif %}
{%- endmacro %}

{% macro render_figure(url, full_url, caption) -%}
<figure>
  <a href="{{ full_url }}" target="_blank"><img class="art" src="{{ url }}" alt="{{ caption }}" loading="lazy"></a>
  <figcaption class="section-label">{{ caption }}</figcaption>
</figure>
{%- endmacro %}

{# `view` names the page to return to: "history", or the queue's kind filter. #}
{% macro render_decision_form(kind, id, action, view) -%}
<form method="post" action="{{ url_for('moderation.submit_decision', kind=kind, item_id=id, action=action) }}">
  <input type="hidden" name="csrf_token" value="{{ csrf_token() }}">
  <input type="hidden" name="view" value="{{ view or '' }}">
  {{ caller() }}
</form>
{%- endmacro %}

{% macro render_reason_action(kind, id, action, view, heading, explanation) -%}
{% set sheet_id = action ~ "-" ~ id %}
<button class="button {{ 'danger-text' if action == 'ban' }}" popovertarget="{{ sheet_id }}">{{ action | capitalize }}</button>
<dialog class="sheet" id="{{ sheet_id }}" aria-label="{{ heading }}" popover>
  <h2>{{ heading }}</h2>
  <p class="muted">{{ explanation }}</p>
  {% call render_decision_form(kind, id, action, view) %}
  <label>
    Reason
    <input name="reason" list="reasons" maxlength="{{ get_max_reason_length() }}" pattern=".*\S.*" autocomplete="off" required autofocus>
  </label>
  <div class="actions">
    <button class="button" type="button" popovertarget="{{ sheet_id }}" popovertargetaction="hide">Cancel</button>
    <button class="button danger">{{ action | capitalize }}</button>
  </div>
  {% endcall %}
</dialog>
{%- endmacro %}

{% macro render_remove_post_action(kind, id, view) -%}
{{ render_reason_action(kind, id, "remove", view, "Remove this post?", "It leaves the feed and everyone's saves. The author can read your reason.") }}
{%- endmacro %}

{% macro render_empty_state(heading, explanation) -%}
<div class="card empty-state">
  <img src="{{ url_for('static', filename='logo.svg') }}" alt="" width="96" height="96">
  <h2>{{ heading }}</h2>
  <p class="muted">{{ explanation }}</p>
</div>
{%- endmacro %}
