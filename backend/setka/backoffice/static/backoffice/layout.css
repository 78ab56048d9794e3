/* Page structure and text styles. */

.page-heading {
  display: flex;
  flex-grow: 1;
  align-items: center;
  gap: 8px;
  min-width: 0;
  margin-right: 12px;
  font-size: 16px;
}

.page-heading :is(a, h1) {
  overflow: hidden;
  line-height: 44px;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.page-heading h1 {
  color: var(--text);
  font-weight: 700;
}

.page-heading a:hover {
  color: var(--action);
}

.page-heading a + *::before {
  content: '/' / '';
  margin-right: 8px;
  color: var(--input-border);
  font-weight: 400;
}

.menu-button {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  margin-left: -12px;
  cursor: pointer;
}

.account-menu {
  position: relative;
  border-top: 1px solid var(--on-header-muted);
}

.account-menu .panel {
  display: flex;
  position: absolute;
  inset: auto 12px calc(100% + 8px);
  flex-direction: column;
  padding-bottom: 4px;
}

.account-menu .chips {
  gap: 4px;
  padding: 8px;
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
}

.stack.is-tight {
  gap: 8px;
}

.stack.is-loose {
  gap: 20px;
}

.spread,
.button-row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 10px;
}

.spread {
  justify-content: space-between;
}

.narrow-page {
  max-width: 720px;
}

.two-columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: 20px;
}

.item.card-grid {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(280px, 100%), 1fr));
  gap: 16px;
}

.panel {
  overflow-x: auto;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}

.panel > header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 4px 12px;
  min-height: 56px;
  padding: 8px 20px;
  border-bottom: 1px solid var(--border);
}

.panel > header h2 {
  color: var(--text);
  font-size: 16px;
  font-weight: 600;
}

.panel-body {
  padding: 20px;
}

.signed-out {
  display: grid;
  grid-template-columns: minmax(0, 400px);
  place-content: center;
  gap: 24px;
  min-height: 100vh;
  padding: 16px;
  background: var(--header-gradient);
}

.signed-out > :is(header, form) {
  color: var(--on-header-secondary);
  text-align: center;
}

.signed-out img {
  margin: 0 auto 12px;
}

.signed-out h1 {
  color: var(--on-header);
  font-size: 32px;
  font-weight: 700;
}

.signed-out > form button {
  padding: 12px;
  cursor: pointer;
  text-decoration: underline;
}

.figure {
  font-size: 28px;
  font-weight: 700;
  line-height: 34px;
}

.heading {
  color: var(--text);
  font-size: 21px;
  font-weight: 700;
  line-height: 27px;
}

.eyebrow {
  font-size: 11px;
  font-weight: 700;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}

.primary {
  color: var(--text);
  font-weight: 600;
}

.secondary {
  color: var(--text-secondary);
  font-size: 13px;
}

.details > :not(:empty):has(~ :not(:empty))::after {
  content: ' · ';
}

.details {
  display: flex;
  flex-wrap: wrap;
  white-space: pre-wrap;
}

.link {
  color: var(--action);
  font-weight: 500;
}

.link:hover {
  text-decoration: underline;
}

@media (max-width: 600px) {
  .page-heading a:has(+ a),
  .page-heading a + a::before {
    display: none;
  }

  .page-heading a {
    flex: 1 1 44px;
    max-width: max-content;
  }
}

@media (min-width: 1024px) {
  .two-columns {
    grid-template-columns: minmax(0, 3fr) minmax(0, 2fr);
  }

  .two-columns.is-even {
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }
}

@media (min-width: 1280px) {
  .menu-button {
    display: none;
  }
}
