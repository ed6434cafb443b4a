.page {
  display: grid;
  grid-template-columns: minmax(0, 980px);
  place-content: center;
  min-height: 100dvh;
  padding: var(--space-xl);
  background: var(--color-brand);
}

.card {
  display: grid;
  align-items: center;
  padding: var(--space-md);
  border-radius: calc(var(--radius-panel) + var(--space-md));
  background: var(--color-background);
}

.scene {
  width: 100%;
  height: auto;
  border-radius: var(--radius-panel);
  background: color-mix(in srgb, var(--color-secondary) 11%, white);
}

.content {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: var(--space-xl);
  padding: var(--space-xl) var(--space-xxl) var(--space-xl) 40px;
}

.content h1 {
  font-size: 1.875rem;
  letter-spacing: -0.03em;
}

.content header p {
  color: var(--color-text-secondary);
}

@media (width >= 860px) {
  .card {
    grid-template-columns: minmax(0, 4fr) minmax(0, 3fr);
  }
}
