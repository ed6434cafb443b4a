.card {
  overflow: clip;
  border: 1px solid var(--color-border);
  border-radius: var(--radius-card);
  background: var(--color-background);
}

.header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: var(--space-md);
  padding: var(--space-lg) 20px var(--space-md);
}

.header h2 {
  font-size: 1rem;
  font-weight: 650;
  letter-spacing: -0.01em;
}

.header p {
  color: var(--color-text-secondary);
  font-size: 0.8125rem;
}

.body {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: var(--space-lg);
  padding: 20px;
}

.header + .body {
  padding-top: var(--space-xs);
}
