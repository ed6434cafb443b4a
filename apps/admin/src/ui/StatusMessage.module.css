.status {
  display: grid;
  justify-items: center;
  gap: var(--space-lg);
  padding: 40px var(--space-xl);
  text-align: center;
}

.panel {
  --color-corner: color-mix(in srgb, var(--tone-text) 14%, transparent);
  display: grid;
  place-items: center;
  width: 148px;
  height: 88px;
  border-radius: var(--radius-card);
  background:
    radial-gradient(circle at 94% 6%, var(--color-corner) 27px, transparent 28px), var(--tone-container);
}

.status[data-tone='success'] .panel {
  --color-corner: var(--color-tertiary);
}

.panel svg {
  padding: 14px;
  overflow: visible;
  border-radius: var(--radius-full);
  background: var(--color-background);
  color: var(--tone-text);
}

.title {
  font-size: 1.0625rem;
  font-weight: 650;
  letter-spacing: -0.01em;
}

.message {
  max-width: 48ch;
  margin-top: var(--space-xs);
  color: var(--color-text-secondary);
  text-wrap: balance;
}

.status[data-compact='true'] {
  display: flex;
  align-items: center;
  gap: var(--space-md);
  padding: var(--space-xs) 20px 20px;
  text-align: start;
}

.status[data-compact='true'] p {
  max-width: none;
  margin: 0;
  font-size: inherit;
}
