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
  padding-bottom: 96px;
}
.page-title {
  display: flex;
  align-items: center;
  justify-content: space-between;
}
.section-label {
  margin-top: 6px;
  color: var(--muted);
  font-size: 0.6875rem;
  font-weight: 600;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

.connection {
  display: flex;
  gap: 8px;
  align-items: center;
  color: var(--muted);
  font-size: 0.8125rem;
}
.connection::before {
  width: 8px;
  height: 8px;
  border-radius: 50%;
  background: currentColor;
  content: "";
}
.connection.live {
  color: var(--success);
}

.chips {
  display: flex;
  gap: 8px;
  margin: 12px -16px 0;
  padding: 4px 16px;
  overflow-x: auto;
}
.count {
  font-variant-numeric: tabular-nums;
  font-weight: 400;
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
  font-weight: 700;
  object-fit: cover;
}
.avatar.large {
  width: 96px;
  font-size: 2rem;
}

.items {
  display: grid;
  gap: 12px;
  margin-top: 12px;
}
.item {
  display: grid;
  grid-template-columns: 412px minmax(0, 1fr);
  gap: 24px;
  padding: 16px;
}
.item[data-urgency="highlighted"] {
  border-color: var(--accent);
}
.item[data-urgency="escalated"] {
  border-color: var(--danger);
  background: color-mix(in srgb, var(--danger) 6%, var(--surface));
}
.figures {
  display: grid;
  grid-auto-columns: minmax(0, 1fr);
  grid-auto-flow: column;
  gap: 12px;
}
.figures figure:only-child .art,
.figures figure:only-child .profile {
  aspect-ratio: 2.06;
}
.profile {
  display: grid;
  gap: 8px;
  place-content: center;
  justify-items: center;
  width: 100%;
  aspect-ratio: 1;
  padding: 12px;
  border-radius: 10px;
  background: var(--raised);
  font-weight: 600;
  text-align: center;
}
.details {
  display: flex;
  flex-direction: column;
  gap: 10px;
}
.byline {
  display: flex;
  gap: 8px;
  align-items: center;
}
.report {
  display: grid;
  gap: 4px;
  padding: 12px;
  border-radius: 10px;
  background: var(--raised);
}
.report blockquote {
  white-space: pre-line;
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

/* A closed item keeps its size, so that no button moves under a moderator's pointer. */
.closed-note {
  display: none;
  position: absolute;
  bottom: 10px;
}
.item.closed {
  border-color: var(--border);
  background: none;
}
.item.closed .details {
  position: relative;
}
.item.closed .figures,
.item.closed .badges {
  opacity: 0.3;
}
.item.closed .actions {
  visibility: hidden;
}
.item.closed .closed-note {
  display: block;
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
.items:has(.item) + .empty-state {
  display: none;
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
}
.history-text {
  display: grid;
  flex: 1;
  gap: 2px;
}
.history .badge {
  margin-right: 4px;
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

.toasts {
  display: grid;
  position: fixed;
  inset: auto 16px 24px;
  gap: 8px;
  justify-items: center;
  pointer-events: none;
}
.toast {
  padding: 12px 20px;
  border: 1px solid currentColor;
  border-radius: 14px;
  background: var(--raised);
  box-shadow: 0 8px 32px rgb(0 0 0 / 60%);
  color: var(--danger-text);
  font-weight: 600;
}
.toast.success {
  color: var(--success);
  animation: hide 0s 5s forwards;
}
@keyframes hide {
  to {
    visibility: hidden;
  }
}

@media (max-width: 820px) {
  .top-bar .segments {
    order: 1;
    width: 100%;
  }
  .top-bar form .muted {
    display: none;
  }
  .item {
    grid-template-columns: minmax(0, 1fr);
    gap: 12px;
  }
  .item .actions .button {
    padding: 0 14px;
  }
  .figures figure:only-child .art {
    aspect-ratio: 1.4;
  }
  .avatar.large {
    width: 64px;
  }
  .history li {
    flex-wrap: wrap;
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
