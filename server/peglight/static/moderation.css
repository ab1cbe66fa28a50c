/* The layout and parts of the signed-in pages, and the history list. */
.top-bar,
.page {
  max-width: 1000px;
  margin: auto;
  padding: 16px;
}
.top-bar {
  display: flex;
  flex-wrap: wrap;
  gap: 12px 24px;
  align-items: center;
}
.top-bar form {
  display: flex;
  gap: 12px;
  align-items: center;
  margin-left: auto;
}
.brand {
  display: flex;
  gap: 10px;
  align-items: center;
  min-height: 44px;
  color: inherit;
  font:
    800 1.3125rem Nunito,
    system-ui,
    sans-serif;
  text-decoration: none;
}
.page {
  padding-bottom: 48px;
}
.page-title {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
}
.badges {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.badge {
  display: inline-block;
  padding: 3px 10px;
  border-radius: 999px;
  background: color-mix(in srgb, currentColor 12%, transparent);
  font-size: 0.8125rem;
  font-weight: 600;
}
.badge.normal,
.badge.dismiss {
  color: var(--muted);
}
.badge.highlighted {
  color: var(--accent);
}
.badge.approve {
  color: var(--success);
}
.badge.escalated,
.badge.reject,
.badge.remove,
.badge.ban {
  color: var(--danger-text);
}
.art {
  display: block;
  width: 100%;
  aspect-ratio: 1;
  border-radius: 10px;
  background: var(--raised);
  object-fit: contain;
}
.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 28px;
  aspect-ratio: 1;
  border-radius: 50%;
  background: var(--selected);
  color: var(--accent);
  /* The circle does not grow with the text size, so neither does the initial. */
  font-size: 15px;
  font-weight: 700;
  object-fit: cover;
}
.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-top: auto;
  padding-top: 6px;
}
.actions > .danger-text {
  margin-left: auto;
}
.empty-state {
  display: grid;
  gap: 8px;
  justify-items: center;
  margin-top: 16px;
  padding: 64px 24px;
  text-align: center;
}
.empty-state img {
  margin-bottom: 12px;
}
.history {
  margin: 16px 0;
  padding: 0;
  list-style: none;
}
.history li {
  display: flex;
  gap: 12px;
  align-items: center;
  padding: 12px 16px;
}
.history li + li {
  border-top: 1px solid var(--border);
}
.history .art,
.history .avatar {
  flex: none;
  width: 56px;
  font-size: 24px;
}
.history-text {
  display: grid;
  flex: 1;
  gap: 2px;
  justify-items: start;
}
.sheet {
  width: min(100%, 460px);
  margin: auto;
  padding: 24px;
  border: 1px solid var(--border);
  border-radius: 28px;
  background: var(--surface);
  color: inherit;
}
.sheet::backdrop {
  background: rgb(0 0 0 / 65%);
}
/* A click that dismisses the sheet must not reach a button behind it. */
body:has(.sheet:popover-open) {
  pointer-events: none;
}
.sheet:popover-open {
  pointer-events: auto;
}
.sheet p {
  margin: 6px 0 16px;
}
.sheet .actions {
  margin-top: 14px;
}
.sheet .button {
  flex: 1;
}
.facts {
  display: flex;
  flex-wrap: wrap;
  column-gap: 14px;
}
.notice {
  margin-bottom: 16px;
  padding: 12px 16px;
  border-radius: 14px;
  background: color-mix(in srgb, currentColor 12%, transparent);
  color: var(--danger-text);
  font-weight: 600;
}
.notice.success {
  color: var(--success);
}
time {
  white-space: nowrap;
}

@media (max-width: 820px) {
  .top-bar .segments {
    order: 1;
    width: 100%;
  }
  .top-bar form .muted {
    display: none;
  }
  .history li {
    flex-wrap: wrap;
    align-items: start;
  }
  .history-text {
    flex-basis: 60%;
  }
  .history li > .button {
    margin-left: 68px;
  }
  .sheet {
    max-width: none;
    margin-bottom: 0;
    border-radius: 28px 28px 0 0;
  }
}
