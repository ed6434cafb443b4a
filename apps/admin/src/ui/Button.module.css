.button {
  position: relative;
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: var(--space-sm);
  min-height: 44px;
  padding: 0 20px;
  border: 1px solid transparent;
  border-radius: var(--radius-full);
  background: var(--button-background);
  font-weight: 600;
  text-decoration: none;
  white-space: nowrap;
  cursor: pointer;
  transition: background 120ms;
}

.button[data-size='small'] {
  gap: 6px;
  min-height: 34px;
  padding: 0 var(--space-md);
  font-size: 0.8125rem;
}

.button[data-variant='primary'] {
  --button-background: var(--color-primary);
  color: var(--color-on-primary);
}

.button[data-variant='secondary'] {
  --button-background: var(--color-background);
  border-color: color-mix(in srgb, var(--color-outline) 55%, transparent);
  color: var(--color-text);
}

.button[data-variant='danger'] {
  --button-background: var(--color-error-container);
  color: var(--color-error-text);
}

.button:hover:not(:disabled) {
  background: color-mix(in srgb, var(--button-background), var(--color-text) 7%);
}

.button:active:not(:disabled) {
  background: color-mix(in srgb, var(--button-background), var(--color-text) 14%);
}

.button:disabled {
  opacity: 0.5;
  cursor: not-allowed;
}

.spinner {
  animation: spin 900ms linear infinite;
}

@keyframes spin {
  to {
    rotate: 1turn;
  }
}
