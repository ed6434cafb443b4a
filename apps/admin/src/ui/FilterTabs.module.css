.tabs {
  display: flex;
  flex-wrap: wrap;
  width: fit-content;
  padding: 3px;
  border: 1px solid var(--color-border);
  border-radius: var(--radius-sheet);
  background: var(--color-background);
}

.tabs button {
  min-height: 36px;
  padding: 0 14px;
  border: 0;
  border-radius: var(--radius-full);
  background: none;
  color: var(--color-text-secondary);
  font-size: 0.8125rem;
  font-weight: 600;
  cursor: pointer;
}

.tabs button:hover {
  background: var(--color-surface);
  color: var(--color-text);
}

.tabs button[aria-pressed='true'] {
  background: var(--color-inverse-surface);
  color: var(--color-inverse-text);
}
