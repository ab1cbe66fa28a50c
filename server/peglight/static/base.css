/* The app's design tokens (constants/theme.ts), and the parts that every page uses. */
@font-face {
  font-family: Inter;
  src: url("../fonts/inter.ttf");
  font-weight: 100 900;
  font-display: swap;
}
@font-face {
  font-family: Nunito;
  src: url("../fonts/nunito.ttf");
  font-weight: 200 1000;
  font-display: swap;
}

:root {
  --background: #0a0e1a;
  --surface: #141927;
  --raised: #1e2535;
  --selected: #2b3448;
  --border: #232e42;
  --foreground: #f5f0e8;
  --muted: #8b9bb0;
  --accent: #c9a84c;
  --danger: #e05252;
  --danger-text: #ff8a8a;
  --success: #4ade80;
  color-scheme: dark;
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--background);
  color: var(--foreground);
  font:
    0.9375rem/1.5 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
h1 {
  font:
    800 min(2rem, 12vw) / 1.2 Nunito,
    system-ui,
    sans-serif;
}
h2 {
  font-size: 1.3125rem;
  line-height: 1.3;
}
a {
  color: var(--accent);
}
strong {
  color: var(--foreground);
  font-weight: 600;
}
label {
  display: grid;
  gap: 6px;
  font-size: 0.8125rem;
  font-weight: 600;
  text-align: left;
}
input {
  min-width: 0;
  min-height: 48px;
  padding: 0 14px;
  border: 1px solid var(--selected);
  border-radius: 14px;
  background: var(--raised);
  color: inherit;
  font:
    400 1rem Inter,
    system-ui,
    sans-serif;
}
:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}
.muted {
  color: var(--muted);
}
.small {
  font-size: 0.8125rem;
}
.error-text {
  color: var(--danger-text);
  text-align: left;
}
.card {
  border: 1px solid var(--border);
  border-radius: 14px;
  background: var(--surface);
}

.button {
  display: inline-flex;
  gap: 8px;
  align-items: center;
  justify-content: center;
  min-height: 44px;
  padding: 0 20px;
  border: 0;
  border-radius: 999px;
  background: var(--raised);
  color: var(--foreground);
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  white-space: nowrap;
  cursor: pointer;
}
.button:hover {
  filter: brightness(1.15);
}
.button:active {
  filter: brightness(0.9);
}
.button.primary,
.button[aria-current] {
  background: var(--accent);
  color: var(--background);
}
.button.danger {
  background: var(--danger);
  color: var(--background);
}
.button.danger-text {
  background: none;
  color: var(--danger-text);
}

.segments {
  display: flex;
  flex-wrap: wrap;
  padding: 3px;
  border: 1px solid var(--border);
  border-radius: 14px;
  background: var(--surface);
}
.segments a {
  display: grid;
  flex: 1;
  place-items: center;
  min-height: 44px;
  padding: 0 18px;
  border-radius: 10px;
  color: var(--muted);
  font-weight: 600;
  text-decoration: none;
  white-space: nowrap;
}
.segments a[aria-current] {
  background: var(--selected);
  color: var(--foreground);
}

.dialog {
  display: grid;
  place-items: center;
  min-height: 100dvh;
  padding: 16px;
}
.dialog .card {
  display: grid;
  gap: 16px;
  justify-items: center;
  width: min(100%, 400px);
  padding: 36px 24px 24px;
  border-radius: 28px;
  text-align: center;
}
.dialog form,
.dialog .button {
  width: 100%;
}
.dialog form {
  display: grid;
  gap: 16px;
}

.document {
  display: grid;
  gap: 12px;
  max-width: 680px;
  margin: auto;
  padding: 16px 16px 48px;
}
.document h1 {
  margin-top: 16px;
}
.document h2 {
  margin-top: 12px;
  font-size: 1.0625rem;
}
.document ul {
  display: grid;
  gap: 6px;
  padding-left: 20px;
}
.document address {
  display: grid;
  gap: 4px;
  margin-top: 16px;
  padding: 16px;
  font-style: normal;
  white-space: pre-line;
}
