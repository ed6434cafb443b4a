.sidebar {
  --color-highlight: color-mix(in srgb, var(--color-inverse-text) 11%, transparent);
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  height: 100dvh;
  background: var(--color-brand);
  color: var(--color-inverse-text);
}

.sidebar :focus-visible {
  outline-color: var(--color-inverse-text);
}

.logo {
  padding: 20px var(--space-xl) var(--space-md);
}

.navigation {
  display: grid;
  flex: 1;
  align-content: start;
  gap: var(--space-md);
  padding: var(--space-xs) var(--space-md) var(--space-sm);
  overflow: auto;
}

.sectionTitle {
  padding: var(--space-xs) var(--space-md);
  color: color-mix(in srgb, var(--color-inverse-text-secondary) 75%, var(--color-brand));
  font-size: 0.6875rem;
  font-weight: 600;
  letter-spacing: 0.07em;
  text-transform: uppercase;
}

.link {
  position: relative;
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 34px;
  padding: 0 var(--space-sm) 0 var(--space-md);
  border-radius: var(--radius-full);
  color: var(--color-inverse-text-secondary);
  font-weight: 500;
  text-decoration: none;
  white-space: nowrap;
}

.link:hover,
.signOut:hover {
  background: var(--color-highlight);
  color: var(--color-inverse-text);
}

.link[aria-current] {
  background: var(--color-tertiary);
  color: var(--color-on-tertiary);
  font-weight: 600;
}

.count {
  min-width: 24px;
  margin-left: auto;
  padding: 1px 7px;
  border-radius: var(--radius-full);
  background: var(--color-highlight);
  color: var(--color-tertiary);
  font-size: 0.75rem;
  font-weight: 700;
  text-align: center;
}

.link[aria-current] .count {
  background: var(--color-on-tertiary);
}

.account {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: var(--space-md) var(--space-md) var(--space-md) var(--space-lg);
  border-top: 1px solid var(--color-highlight);
}

.identity {
  display: grid;
  flex: 1;
  line-height: 1.3;
}

.identity strong {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.identity span {
  color: var(--color-inverse-text-secondary);
  font-size: 0.75rem;
  text-transform: capitalize;
}

.signOut {
  display: grid;
  flex: none;
  place-items: center;
  width: 36px;
  height: 36px;
  border: 0;
  border-radius: var(--radius-full);
  background: none;
  color: var(--color-inverse-text-secondary);
  cursor: pointer;
}

@media (width < 860px) {
  .sidebar {
    position: static;
    height: auto;
  }

  .navigation,
  .navigation ul {
    display: flex;
  }
}
