.panel {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: var(--space-lg);
  padding: var(--space-md) 56px var(--space-sm) 28px;
  border-radius: var(--radius-sheet);
  background:
    radial-gradient(circle at calc(100% - 36px) 16px, var(--color-tertiary) 76px, transparent 77px),
    color-mix(in srgb, var(--color-primary-container), var(--color-secondary) 7%);
}

.panel h2 {
  font-size: 1.625rem;
  letter-spacing: -0.03em;
  line-height: 1.2;
}

.panel h2 span {
  display: block;
  color: var(--color-primary-text);
}

.panel p {
  margin-top: var(--space-sm);
}

.panel a {
  white-space: nowrap;
}

.panel img {
  width: auto;
  height: 136px;
}

@container content (width < 640px) {
  .panel {
    padding: 20px;
    background: var(--color-primary-container);
  }

  .panel img {
    display: none;
  }
}
