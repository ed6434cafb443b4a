.page {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: var(--space-lg);
  max-width: 1320px;
  margin: 0 auto;
  padding: 28px clamp(var(--space-lg), 3cqi, 40px) 40px;
}

.header {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-end;
  gap: var(--space-lg);
  margin-bottom: var(--space-xs);
}

.heading {
  display: grid;
  flex: 1 1 280px;
  align-self: start;
  justify-items: start;
  gap: var(--space-xs);
  overflow-wrap: anywhere;
}

.heading h1 {
  font-size: 1.75rem;
  letter-spacing: -0.03em;
  line-height: 1.2;
}

.parentLink {
  display: flex;
  align-items: center;
  gap: 2px;
  min-height: 24px;
  margin-left: -4px;
  text-decoration: none;
}

.parentLink:hover {
  text-decoration: underline;
}

.description {
  color: var(--color-text-secondary);
}
