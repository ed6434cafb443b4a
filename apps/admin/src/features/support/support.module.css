.excerpt {
  display: -webkit-box;
  overflow: hidden;
  font-weight: 400;
  overflow-wrap: anywhere;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

.bubble {
  justify-self: start;
  max-width: min(88%, 68ch);
  padding: var(--space-md) var(--space-lg);
  border-radius: var(--radius-card) var(--radius-card) var(--radius-card) 4px;
  background: var(--color-surface);
}

.bubble[data-reply='true'] {
  justify-self: end;
  border-radius: var(--radius-card) var(--radius-card) 4px;
  background: var(--color-primary-container);
}

.bubble p {
  font-size: 0.9375rem;
  white-space: pre-wrap;
}

.bubble figcaption {
  margin-top: 6px;
  color: var(--color-text-secondary);
  font-size: 0.75rem;
}
