.schematic-label,
.schematic-caption {
  color: #586766;
  font-family: Inter-SemiBold, sans-serif;
  font-size: 10px;
  pointer-events: none;
  white-space: nowrap;
}

.schematic-label {
  letter-spacing: 1px;
  text-shadow:
    0 0 2px #fff,
    0 0 3px #fff;
  text-transform: uppercase;
}

/* Generated content keeps area names out of the page's text, as they are on a real map. */
.schematic-label::before {
  content: attr(data-name);
}

.schematic-caption {
  left: 16px;
  margin-bottom: 8px;
  position: absolute;
}

@media (prefers-color-scheme: dark) {
  .schematic-label,
  .schematic-caption {
    color: #9fb0ae;
    text-shadow: 0 0 3px #172120;
  }
}
