.field {
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}

.label {
  display: block;
  margin-bottom: 6px;
  padding: 0;
  font-size: 0.8125rem;
  font-weight: 600;
}

.control {
  display: block;
  width: 100%;
  min-height: 44px;
  padding: 9px var(--space-md);
  border: 1px solid var(--color-outline);
  border-radius: var(--radius-field);
  background: var(--color-background);
}

textarea.control {
  resize: vertical;
}

.select {
  position: relative;
  display: flex;
  align-items: center;
}

.select select {
  padding-right: 40px;
  appearance: none;
}

.select svg {
  position: absolute;
  right: var(--space-md);
  color: var(--color-text-secondary);
  pointer-events: none;
}

.control:focus-visible {
  outline-offset: -1px;
}

.control[aria-invalid='true'] {
  border-color: var(--color-error-text);
  outline-color: var(--color-error-text);
}

.hint,
.error {
  color: var(--color-text-secondary);
  font-size: 0.8125rem;
}

.hint:not(:empty),
.error {
  margin-top: 6px;
}

.error {
  color: var(--color-error-text);
  font-weight: 500;
}

.choices {
  display: grid;
  gap: var(--space-sm);
}

.choice {
  display: flex;
  align-items: center;
  gap: var(--space-md);
  min-height: 44px;
  padding: 9px 14px;
  border: 1px solid var(--color-border);
  border-radius: var(--radius-field);
  cursor: pointer;
}

.choice:hover {
  border-color: var(--color-outline);
}

.choice:has(:checked) {
  border-color: var(--color-secondary);
  background: var(--color-primary-container);
}

.choice input {
  flex: none;
  width: 18px;
  height: 18px;
  margin: 0;
  accent-color: var(--color-primary);
}

.choice small {
  display: block;
  color: var(--color-text-secondary);
  font-size: 0.8125rem;
}
