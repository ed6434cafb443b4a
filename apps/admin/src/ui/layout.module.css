.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-sm) 10px;
}

.stack,
.grid,
.detail {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: var(--space-lg);
}

@container content (width >= 760px) {
  .detail {
    grid-template-columns: minmax(0, 1fr) clamp(300px, 32%, 380px);
  }
}
