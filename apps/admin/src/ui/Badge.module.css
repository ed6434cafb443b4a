.badge {
  display: inline-block;
  padding: 3px 10px;
  border-radius: var(--radius-full);
  background: var(--tone-container);
  box-shadow: inset 0 0 0 1px color-mix(in srgb, var(--tone-text) 12%, transparent);
  color: var(--tone-text);
  font-size: 0.75rem;
  font-weight: 600;
  white-space: nowrap;
}
