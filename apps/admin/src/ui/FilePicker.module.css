.picker {
  position: relative;
  display: grid;
  justify-items: center;
  gap: var(--space-sm);
  padding: 24px 20px;
  border: 1.5px dashed color-mix(in srgb, var(--color-text-secondary) 55%, var(--color-border));
  border-radius: var(--radius-field);
  text-align: center;
  transition:
    border-color 120ms,
    background-color 120ms;
}

.picker:hover,
.picker[data-drag-target='true'] {
  border-color: var(--color-primary);
  background: color-mix(in srgb, var(--color-primary-container) 45%, var(--color-background));
}

.picker:has(:focus-visible) {
  outline: 2px solid var(--color-primary);
  outline-offset: 2px;
}

.picker label {
  color: var(--color-primary-text);
  font-weight: 600;
}

.picker p {
  color: var(--color-text-secondary);
  font-size: 0.8125rem;
}

.picker input {
  position: absolute;
  inset: 0;
  width: 100%;
  opacity: 0;
  cursor: pointer;
}
