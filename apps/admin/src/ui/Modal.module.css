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

@keyframes enter {
  from {
    opacity: 0;
    translate: 0 8px;
  }
}
