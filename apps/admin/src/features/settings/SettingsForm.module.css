.saveBar {
  position: sticky;
  bottom: 0;
  display: flex;
  align-items: center;
  justify-content: flex-end;
  gap: var(--space-md);
  padding: var(--space-md) 0;
  border-top: 1px solid var(--color-border);
  background: var(--color-page);
}

/* Keeps a focused field clear of the bar. */
html:has(.saveBar) {
  scroll-padding-bottom: 110px;
}
