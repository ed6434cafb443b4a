.list {
  columns: 280px;
  column-gap: 40px;
}

.list li {
  display: flex;
  justify-content: space-between;
  gap: var(--space-md);
  padding: 9px 0;
  border-top: 1px solid var(--color-border);
  break-inside: avoid;
}
