.dialog {
  width: 540px;
  padding: var(--space-xl);
  border: 1px solid var(--color-border);
  border-radius: var(--radius-sheet);
  background: var(--color-background);
  box-shadow: var(--shadow-floating);
  color: var(--color-text);
  overscroll-behavior: contain;
  animation: enter 160ms ease-out;
}

.dialog::backdrop {
  background: var(--color-scrim);
}

.header h2 {
  font-size: 1.25rem;
  letter-spacing: -0.02em;
}

.header p {
  margin-top: var(--space-xs);
  color: var(--color-text-secondary);
}

@keyframes enter {
  from {
    opacity: 0;
    translate: 0 8px;
  }
}
