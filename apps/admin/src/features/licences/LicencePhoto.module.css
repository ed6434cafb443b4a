.zoom {
  color: var(--color-text-secondary);
  font-size: 0.8125rem;
  font-variant-numeric: tabular-nums;
}

.viewport {
  height: clamp(240px, 27cqi, 400px);
  overflow: auto;
  border-radius: var(--radius-field);
  background: var(--color-surface);
  user-select: none;
}

.viewport[data-zoomed='true'] {
  cursor: grab;
}

.canvas {
  position: relative;
  container-type: size;
  overflow: hidden;
}

.canvas img {
  position: absolute;
  top: 50%;
  left: 50%;
  width: 100cqw;
  height: 100cqh;
  object-fit: contain;
  translate: -50% -50%;
}

.canvas img[data-sideways='true'] {
  width: 100cqh;
  height: 100cqw;
}
