/* Rows, pills, notices and tables. */

.item {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 12px;
  padding: 12px 20px;
  scroll-margin-top: 40vh;
}

.item + .item {
  border-top: 1px solid var(--border);
}

:is(a, summary).item:is(:hover, :active),
.item:target {
  background: var(--surface-muted);
}

:is(a, summary).item {
  cursor: pointer;
  outline-offset: -2px;
}

.item-text {
  display: flex;
  flex: 1 1 120px;
  flex-direction: column;
  min-width: 0;
  overflow-wrap: anywhere;
}

.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 40px;
  height: 40px;
  border-radius: 50%;
  background: var(--action-tint);
  color: var(--action);
  font-weight: 700;
}

.profile {
  padding-block: 20px;
}

.profile .avatar {
  width: 56px;
  height: 56px;
}

.profile :is(.avatar, .primary) {
  font-size: 21px;
  line-height: 28px;
}

.pill {
  display: inline-block;
  padding: 2px 10px;
  border-radius: 12px;
  font-size: 12px;
  font-weight: 600;
  line-height: 20px;
  white-space: nowrap;
}

.notice {
  padding: 12px 16px;
  border-radius: 12px;
  overflow-wrap: anywhere;
}

.tone-neutral {
  background: var(--surface-muted);
  color: var(--text-secondary);
}

.tone-info {
  background: var(--action-tint);
  color: var(--action);
}

.tone-success {
  background: var(--success-tint);
  color: var(--success);
}

.tone-warning {
  background: var(--warning-tint);
  color: var(--warning);
}

.tone-danger {
  background: var(--danger-tint);
  color: var(--danger);
}

.statistics {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(160px, 1fr));
  gap: 16px;
}

.statistics > div {
  padding: 16px 20px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}

.statistics dd {
  color: var(--text);
  font-size: clamp(20px, 2vw, 28px);
  font-weight: 700;
}

.facts {
  display: grid;
  grid-template-columns: auto auto;
  align-items: center;
  gap: 12px 24px;
}

.facts dd {
  color: var(--text);
  text-align: right;
}

.empty-state {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 12px;
  padding: 48px 20px;
  text-align: center;
}

.empty-state > .material-symbols-outlined {
  color: var(--input-border);
  font-size: 40px;
}

.data-table {
  width: 100%;
  text-align: left;
}

.data-table :is(th, td) {
  padding: 10px 4px 10px 20px;
}

.data-table tr > :last-child {
  padding-right: 20px;
}

.data-table th {
  color: var(--text);
  font-weight: 600;
}

.data-table :is(tr + tr, thead + tbody) {
  border-top: 1px solid var(--border);
}

@media (max-width: 600px) {
  .item,
  .panel > header {
    padding-inline: 12px;
  }
}
