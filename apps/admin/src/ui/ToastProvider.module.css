.toast {
  position: fixed;
  bottom: var(--space-xl);
  left: 50%;
  z-index: 3;
  padding: var(--space-md) var(--space-xl);
  border-radius: var(--radius-full);
  background: var(--color-inverse-surface);
  box-shadow: var(--shadow-floating);
  color: var(--color-inverse-text);
  font-weight: 600;
  pointer-events: none;
  translate: -50% 0;
  animation: enter 160ms ease-out;
}

@keyframes enter {
  from {
    opacity: 0;
    translate: -50% 8px;
  }
}
