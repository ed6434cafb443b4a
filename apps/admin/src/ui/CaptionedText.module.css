.caption {
  color: var(--color-text-secondary);
  font-size: 0.8125rem;
  font-weight: 400;
}
