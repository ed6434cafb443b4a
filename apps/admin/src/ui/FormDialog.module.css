.header h2 {
  font-size: 1.25rem;
  letter-spacing: -0.02em;
}

.header p {
  margin-top: var(--space-xs);
  color: var(--color-text-secondary);
}
