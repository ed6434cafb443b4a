.list > div {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: var(--space-lg);
}

.list > div + div {
  margin-top: 9px;
  padding-top: 9px;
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
