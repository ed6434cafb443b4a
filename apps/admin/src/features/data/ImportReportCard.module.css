.notices {
  display: grid;
  gap: var(--space-sm);
  padding: var(--space-xs) 20px var(--space-sm);
}

.notices:empty {
  display: none;
}

.footer {
  padding: var(--space-md) 20px;
  border-top: 1px solid var(--color-border);
  color: var(--color-text-secondary);
  font-size: 0.8125rem;
}
