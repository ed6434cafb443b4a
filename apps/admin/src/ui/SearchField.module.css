.search {
  position: relative;
  display: flex;
  flex: 1 1 180px;
  align-items: center;
  max-width: 380px;
}

.search svg {
  position: absolute;
  left: 14px;
  color: var(--color-text-secondary);
  pointer-events: none;
}

.search input {
  width: 100%;
  height: 44px;
  padding: 0 14px 0 40px;
  border: 1px solid var(--color-outline);
  border-radius: var(--radius-full);
  background: var(--color-background);
  outline-offset: -1px;
}

.search input::placeholder {
  color: var(--color-text-secondary);
}
