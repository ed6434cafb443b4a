.card {
  position: relative;
  display: grid;
  grid-template-columns: 1fr auto;
  align-content: start;
  padding: var(--space-lg) 20px;
  border: 1px solid var(--color-border);
  border-radius: var(--radius-card);
  background: var(--color-background);
}

.card:has(a):hover {
  border-color: var(--color-secondary);
}

.value {
  font-size: 1.625rem;
  font-weight: 700;
  letter-spacing: -0.03em;
}

.label {
  grid-column: 1 / -1;
  color: var(--color-text-secondary);
}

.label a {
  color: inherit;
  font-weight: inherit;
  text-decoration: none;
}

.label a::after {
  content: '';
  position: absolute;
  inset: 0;
}
