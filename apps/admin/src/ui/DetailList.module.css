.list > div {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: var(--space-lg);
  /* The height of a badge or a plate, so that the rows of adjacent lists line up. */
  min-height: 24px;
  box-sizing: content-box;
}

.list > div + div {
  margin-top: var(--space-sm);
  padding-top: var(--space-sm);
  border-top: 1px solid var(--color-border);
}

.list dt {
  flex: none;
  color: var(--color-text-secondary);
}

.list dd {
  font-weight: 500;
  overflow-wrap: anywhere;
  text-align: end;
}
