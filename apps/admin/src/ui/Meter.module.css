.meter {
  --color-fill: var(--color-secondary);
  display: inline-flex;
  align-items: center;
  gap: var(--space-sm);
  font-variant-numeric: tabular-nums;
  font-weight: 600;
}

.meter[data-low='true'] {
  --color-fill: var(--color-error-text);
  color: var(--color-error-text);
}

.track {
  display: flex;
  width: 56px;
  height: 8px;
  border-radius: var(--radius-full);
  background: var(--color-border);
}

.track span {
  border-radius: inherit;
  background: var(--color-fill);
}
