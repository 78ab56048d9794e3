:root {
  color-scheme: light dark;
  --background: #f4f6fa;
  --surface: #ffffff;
  --border: #e2e8f0;
  --input-border: #8391a7;
  --text: #0f172a;
  --text-secondary: #526077;
  --header: linear-gradient(#1b3b6f, #12294f);
  --on-header: #ffffff;
  --on-header-secondary: #b9cbe8;
  --action: #006fb0;
  --on-action: #ffffff;
  --success: #047857;
  --success-tint: #dcf7ec;
  --danger: #b91c1c;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0a1220;
    --surface: #141f33;
    --border: #25344f;
    --text: #f1f5f9;
    --text-secondary: #a3b1c6;
    --header: linear-gradient(#16305b, #0e1f3d);
    --action: #4cc3f5;
    --on-action: #06233a;
    --success: #5ee0b0;
    --success-tint: #0e3a30;
    --danger: #fca5a5;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

:focus-visible {
  outline: 2px solid var(--action);
  outline-offset: 2px;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    0.9375rem/1.4 Onest,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

h1 {
  font-size: 1.75rem;
  line-height: 1.2;
}

h2 {
  font-size: 1rem;
  font-weight: 600;
}

a {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-height: 48px;
  color: var(--action);
  font-weight: 600;
  text-decoration: none;
}

a:hover {
  text-decoration: underline;
}

.column {
  max-width: 30rem;
  margin-inline: auto;
  padding-inline: 16px;
}

header {
  padding-block: 16px 24px;
  background: var(--header);
  color: var(--on-header);
}

.brand {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 48px;
  margin-bottom: 24px;
}

.brand span {
  flex: 1;
  font-size: 1.3125rem;
  font-weight: 700;
}

.brand a {
  color: var(--on-header-secondary);
  outline-color: currentColor;
}

.overline {
  margin-bottom: 4px;
  color: var(--on-header-secondary);
  font-size: 0.6875rem;
  font-weight: 700;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}

.card {
  display: grid;
  gap: 8px;
  margin-top: 16px;
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}

.card p,
.card ul {
  color: var(--text-secondary);
}

.card strong {
  color: var(--text);
  font-weight: 600;
}

.card ul {
  display: grid;
  gap: 8px;
  padding-left: 20px;
}

.card .errorlist {
  padding: 0;
  color: var(--danger);
  font-size: 0.8125rem;
  list-style: none;
}

label {
  margin-top: 8px;
  font-size: 0.8125rem;
  font-weight: 600;
}

input,
button {
  width: 100%;
  min-height: 52px;
  padding: 8px 16px;
  font: inherit;
  font-size: 1rem;
}

input {
  border: 1px solid var(--input-border);
  border-radius: 12px;
  background: var(--surface);
  color: inherit;
}

input[name="code"] {
  font-size: 1.3125rem;
  font-variant-numeric: tabular-nums;
  letter-spacing: 0.3em;
}

input[aria-invalid] {
  border-color: var(--danger);
  outline-color: var(--danger);
}

input:focus-visible {
  outline-offset: -1px;
}

button {
  margin-top: 8px;
  border: 0;
  border-radius: 14px;
  background: var(--action);
  color: var(--on-action);
  font-weight: 600;
  cursor: pointer;
}

button.danger {
  background: var(--danger);
}

button:active {
  opacity: 0.85;
}

.result {
  justify-items: center;
  padding-block: 24px;
  text-align: center;
}

.result svg {
  margin-bottom: 4px;
  border-radius: 50%;
  background: var(--success-tint);
  fill: none;
  stroke: var(--success);
  stroke-width: 3;
  stroke-linecap: round;
  stroke-linejoin: round;
}

footer {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  column-gap: 16px;
  padding-block: 24px;
  color: var(--text-secondary);
  font-size: 0.8125rem;
  text-align: center;
}

footer span {
  width: 100%;
}
