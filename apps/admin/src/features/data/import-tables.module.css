.highlight {
  margin-inline: -5px;
  padding: 2px 5px;
  border-radius: 6px;
  background: var(--tone-container);
  color: var(--tone-text);
  font-weight: 600;
  box-decoration-break: clone;
}
