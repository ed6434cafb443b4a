.alert {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr);
  gap: 10px;
  padding: var(--space-md) 14px;
  border-radius: var(--radius-field);
  background: var(--tone-container);
  color: var(--tone-text);
}

.alert > svg {
  margin-top: 1px;
}

.alert a {
  color: inherit;
}
