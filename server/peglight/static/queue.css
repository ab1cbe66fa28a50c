/* The queue page. */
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
  flex-wrap: wrap;
  gap: 8px;
  margin: 16px 0;
}
.count {
  font-variant-numeric: tabular-nums;
  font-weight: 400;
}
.avatar.large {
  width: 96px;
  font-size: 32px;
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
  /* Stacked combining marks in a member's text must not cover another item. */
  overflow: clip;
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
.items:has(.item) + .empty-state {
  display: none;
}

@media (max-width: 820px) {
  .item {
    grid-template-columns: minmax(0, 1fr);
    gap: 12px;
  }
  .details > .actions > :not(.sheet) {
    flex: auto;
  }
  .details form .button.primary {
    width: 100%;
  }
  .details .button {
    padding: 0 14px;
  }
  .details .actions > .danger-text {
    background: var(--raised);
  }
  .figures figure:only-child .art {
    aspect-ratio: 1.4;
  }
  .chips {
    gap: 6px;
  }
  .chips .button {
    flex: auto;
    gap: 5px;
    padding: 0 6px;
    font-size: 0.8125rem;
  }
  .figures figure {
    display: grid;
    grid-template: 1fr auto / minmax(0, 1fr);
  }
  .figures .profile,
  .figures figure:only-child .profile {
    align-content: start;
    aspect-ratio: auto;
  }
  .avatar.large {
    width: 64px;
  }
}
