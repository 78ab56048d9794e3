/* Buttons, chips and fields. */

.action {
  display: inline-flex;
  position: relative;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: 8px;
  max-width: 100%;
  min-height: 40px;
  padding: 4px 14px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--surface);
  color: var(--text);
  font-weight: 600;
  cursor: pointer;
}

.action:hover {
  border-color: var(--input-border);
}

.action:active {
  transform: scale(0.97);
}

.action[aria-busy] {
  opacity: 0.6;
  cursor: progress;
}

.action.is-small {
  min-height: 32px;
  padding-inline: 10px;
  font-size: 13px;
  white-space: nowrap;
}

.action.is-icon {
  width: 44px;
}

.action.is-primary {
  border-color: transparent;
  background: var(--action);
  color: var(--on-action);
}

.action.is-caution {
  margin-left: auto;
  color: var(--danger);
}

.action:is(.is-destructive, .tone-danger) {
  border-color: transparent;
  background: var(--danger);
  color: var(--surface);
}

.action.tone-success {
  border-color: transparent;
  background: var(--success);
  color: var(--surface);
}

.attendance {
  display: flex;
  gap: 8px;
  margin-left: auto;
}

.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.chips > * {
  display: flex;
  align-items: center;
  min-height: 36px;
  padding: 0 14px;
  border: 1px solid var(--border);
  border-radius: 22px;
  background: var(--surface);
  color: var(--text);
  font-weight: 500;
  cursor: pointer;
}

.chips > :hover {
  border-color: var(--input-border);
}

.chips > [aria-current='true'] {
  border-color: transparent;
  background: var(--selected);
  color: var(--on-selected);
}

.field-grid {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(190px, 1fr));
  gap: 16px;
}

.field-grid > :has(textarea) {
  grid-column: 1 / -1;
}

.input-field {
  display: flex;
  flex-direction: column;
  gap: 6px;
}

.input-field > label,
.input-field legend {
  color: var(--text);
  font-weight: 600;
}

.input-field :is(input:not([type='radio'], [type='checkbox'], [disabled]), select, textarea) {
  width: 100%;
  max-width: none;
  min-height: 42px;
  padding: 8px 12px;
  border: 1px solid var(--input-border);
  border-radius: 12px;
  background: var(--surface);
  color: var(--text);
  font-weight: 400;
}

.input-field select {
  appearance: auto;
}

.input-field :is(input, select, textarea):focus-visible {
  outline: 2px solid var(--action);
  outline-offset: -1px;
}

.input-field:has(.errorlist) [aria-invalid='true'] {
  border-color: var(--danger);
}

.input-field .errorlist {
  color: var(--danger);
}

.input-field :has(> label [type='file']) {
  min-height: 42px;
  border-color: var(--input-border);
}

.choices label {
  display: flex;
  align-items: center;
  gap: 12px;
  margin-top: 8px;
  padding: 12px 16px;
  border: 1px solid var(--border);
  border-radius: 14px;
  color: var(--text);
  cursor: pointer;
}

.choices label:has(:checked) {
  border-color: var(--action);
  box-shadow: 0 0 0 1px var(--action);
}

.choices input {
  flex: none;
  width: 18px;
  height: 18px;
  accent-color: var(--action);
}

.search-form {
  flex-direction: row;
  gap: 8px;
}

.spread > .search-form {
  flex-basis: 440px;
}

@media (pointer: coarse) {
  .action,
  .action.is-small,
  .chips > * {
    min-height: 44px;
  }

  /* iOS zooms the page when a field with smaller text gets focus. */
  .input-field :is(input, select, textarea) {
    font-size: 16px;
  }
}

@media (max-width: 600px) {
  /* The label stays available to screen readers. */
  .action-label {
    position: absolute;
    width: 1px;
    overflow: hidden;
    clip-path: inset(50%);
    white-space: nowrap;
  }

  .button-row > .action:not(.is-icon) {
    flex-grow: 1;
  }
}
