.person {
  display: flex;
  align-items: center;
  gap: var(--space-md);
  width: max-content;
  max-width: 260px;
  font-weight: 600;
  overflow-wrap: anywhere;
}
