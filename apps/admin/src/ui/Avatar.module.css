.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 34px;
  height: 34px;
  border-radius: var(--radius-full);
  background: var(--color-primary-container);
  color: var(--color-primary-text);
  font-size: 0.75rem;
  font-weight: 700;
  text-transform: uppercase;
}
