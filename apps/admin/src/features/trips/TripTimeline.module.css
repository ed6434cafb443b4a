.timeline {
  display: grid;
  gap: var(--space-lg);
  background: linear-gradient(var(--color-border) 0 0) 16px center / 2px calc(100% - 64px) no-repeat;
}

.timeline li {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr) auto;
  align-items: center;
  gap: var(--space-md);
}

.timeline time {
  color: var(--color-text-secondary);
  font-size: 0.8125rem;
  font-variant-numeric: tabular-nums;
}
