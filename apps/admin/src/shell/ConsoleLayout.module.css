.layout {
  display: grid;
  grid-template-columns: clamp(208px, 17vw, 244px) minmax(0, 1fr);
}

.content {
  container: content / inline-size;
}

.skipLink {
  position: fixed;
  top: var(--space-sm);
  left: var(--space-sm);
  z-index: 3;
  padding: var(--space-md) var(--space-lg);
  border-radius: var(--radius-full);
  background: var(--color-background);
}

.skipLink:not(:focus) {
  translate: 0 -200%;
}

.connectionWarning {
  position: sticky;
  top: 0;
  z-index: 2;
  padding: var(--space-sm);
  background: var(--tone-container);
  color: var(--tone-text);
  font-weight: 600;
  text-align: center;
}

@media (width < 860px) {
  .layout {
    display: block;
  }
}
