/* Sessions: the week grid, level colours and occupancy. */

.level-0 {
  --level: var(--level-0);
}

.level-1 {
  --level: var(--level-1);
}

.level-2 {
  --level: var(--level-2);
}

.level-3 {
  --level: var(--level-3);
}

.level-name {
  color: var(--text);
}

.level-name::before {
  content: '';
  display: inline-block;
  width: 8px;
  height: 8px;
  margin-right: 6px;
  border-radius: 50%;
  background: var(--level);
}

.item-time {
  display: flex;
  flex-direction: column;
  padding-right: 12px;
  border-right: 3px solid var(--level);
  font-variant-numeric: tabular-nums;
}

.occupancy {
  display: inline-grid;
  grid-template-columns: var(--occupancy-width, 72px) minmax(58px, auto);
  align-items: center;
  gap: 2px 8px;
  font-size: 13px;
  font-weight: 500;
  text-align: right;
  white-space: nowrap;
}

.occupancy .is-full {
  --progress-fill: var(--accent);
}

.occupancy .pill {
  grid-column: 1 / -1;
  justify-self: end;
}

.banner .occupancy {
  --occupancy-width: 160px;
  color: var(--on-header);
  font-size: 16px;
  font-weight: 600;
}

.week {
  display: grid;
  gap: 20px 8px;
}

.week section {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 8px;
}

.week section > :is(h3, p) {
  padding: 8px;
  border-radius: 12px;
  text-align: center;
}

.week h3 {
  background: var(--border);
  color: var(--text);
}

.week h3[aria-current] {
  background: var(--accent);
  color: var(--on-accent);
}

.session-card {
  --occupancy-width: minmax(0, 1fr);
  display: flex;
  flex-direction: column;
  padding: 10px 12px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--surface);
  overflow-wrap: anywhere;
}

.session-card:is(:hover, :active) {
  border-color: var(--level);
}

.session-card.is-inactive {
  --progress-fill: var(--input-border);
  --text: var(--text-secondary);
  background: none;
}

.session-card > :last-child {
  margin-top: 6px;
}

.session-card > .pill {
  place-self: start;
}

@media (max-width: 1023px) {
  .session-card {
    display: grid;
    grid-template-columns: 1fr 1fr;
  }

  .session-card > :last-child {
    grid-column: 1 / -1;
  }
}

@media (min-width: 1024px) {
  .week {
    grid-template-columns: repeat(7, minmax(0, 1fr));
  }
}

@media (max-width: 600px) {
  .item .occupancy {
    grid-template-columns: min-content;
    min-width: 58px;
  }
}
