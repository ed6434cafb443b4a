.page {
  display: grid;
  grid-template-columns: minmax(0, 480px);
  place-content: center;
  gap: var(--space-xl);
  min-height: 100dvh;
  padding: var(--space-xl);
}
