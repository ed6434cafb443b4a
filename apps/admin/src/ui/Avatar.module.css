.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 34px;
  height: 34px;
  border-radius: var(--radius-full);
  background: var(--color-primary-container);
  box-shadow: inset 0 0 0 1px color-mix(in srgb, var(--color-primary-text) 18%, transparent);
  color: var(--color-primary-text);
  font-size: 0.75rem;
  font-weight: 700;
  text-transform: uppercase;
}
