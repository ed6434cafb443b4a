/** A string, because Metro serves no imported CSS under `--no-dev`. The first rules are those that MapLibre needs. */
export const MAP_CSS = `
.maplibregl-canvas, .maplibregl-marker { position: absolute; top: 0; left: 0; outline: none; }
.maplibregl-canvas-container { cursor: grab; touch-action: none; user-select: none; }

.schematic-label, .schematic-caption {
  color: #586766;
  font: 10px Inter-SemiBold, sans-serif;
  text-shadow: 0 0 2px #fff, 0 0 3px #fff;
  white-space: nowrap;
  pointer-events: none;
}
.schematic-label { letter-spacing: 1px; text-transform: uppercase; }
[data-zoomed-out] .schematic-label { display: none; }
/* Generated content keeps area names out of the page's text, as they are on a real map. */
.schematic-label::before { content: attr(data-name); }
.schematic-caption {
  position: absolute;
  left: 16px;
  margin-bottom: 6px;
  padding: 3px 7px;
  border-radius: 9px;
  background: #ebf0ef;
}

@media (prefers-color-scheme: dark) {
  .schematic-label, .schematic-caption { color: #9fb0ae; text-shadow: 0 0 3px #172120; }
  .schematic-caption { background: #172120; }
}
`;
