/* Progress bars, pass cards and the roster banner. */

progress {
  width: 100%;
  height: 6px;
  overflow: hidden;
  border-radius: 3px;
  background: var(--progress-track, var(--border));
  appearance: none;
}

progress::-webkit-progress-bar {
  background: none;
}

progress::-webkit-progress-value {
  background: var(--progress-fill, var(--action));
}

progress::-moz-progress-bar {
  background: var(--progress-fill, var(--action));
}

.pass-card {
  --progress-fill: var(--input-border);
  display: flex;
  flex-direction: column;
  gap: 10px;
  padding: 16px 20px;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--surface);
  overflow-wrap: anywhere;
}

.pass-card.is-active,
.banner {
  --progress-fill: var(--accent);
  --progress-track: var(--on-header-muted);
  border: 0;
  background: var(--pass-gradient);
  color: var(--on-header-secondary);
  print-color-adjust: exact;
}

:is(.pass-card.is-active, .banner) :is(strong, .figure) {
  color: var(--on-header);
}

.banner {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
  padding: 20px;
  border-radius: 20px;
}

.banner .item-text {
  flex-basis: 260px;
  gap: 4px;
}
