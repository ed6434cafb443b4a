.skeleton {
  display: grid;
  gap: 20px;
  padding: 20px;
  animation: pulse 900ms ease-in-out infinite alternate;
}

.row {
  display: grid;
  grid-template-columns: 34px 3fr 1fr;
  align-items: center;
  gap: var(--space-lg);
}

.row:nth-child(odd) {
  grid-template-columns: 34px 3fr 2fr;
}

.row span {
  height: 12px;
  border-radius: var(--radius-full);
  background: var(--color-border);
}

.row span:first-child {
  height: 34px;
}

@keyframes pulse {
  to {
    opacity: 0.45;
  }
}
