.map-root,
.map-root .map-canvas {
  position: absolute;
  inset: 0;
  isolation: isolate;
  font:
    12px/16px Onest-SemiBold,
    sans-serif;
}
.map-root .map-canvas {
  background: var(--map-water);
}

/* Both lie under the tile pane (200), and show through wherever a street tile fails to load. */
.map-root .leaflet-outline-pane {
  z-index: 100;
}
.map-root .leaflet-labels-pane {
  z-index: 150;
}
.map-root[data-color-scheme='dark'] .leaflet-tile-pane {
  filter: invert(1) hue-rotate(180deg) saturate(0.5) brightness(0.9);
}

.map-land {
  fill: var(--map-land);
  fill-opacity: 1;
  stroke: none;
}
.map-lakes {
  fill: var(--map-water);
  fill-opacity: 1;
  stroke: none;
}
.map-rivers {
  stroke: var(--map-water);
  stroke-width: 1.5;
}
.map-grid .leaflet-tile {
  background: radial-gradient(var(--map-road) 1.5px, transparent 2px) 0 0 / 32px
    32px;
}

.map-ring {
  fill: var(--map-pin);
  fill-opacity: 0.05;
  stroke: var(--map-selectedPin);
  stroke-opacity: 0.4;
  stroke-width: 1;
}

.map-position {
  fill: var(--map-selectedPin);
  fill-opacity: 1;
  stroke: var(--map-clusterText);
  stroke-width: 3;
}

.map-city span {
  position: absolute;
  transform: translate(-50%, -50%);
  white-space: nowrap;
  color: var(--map-label);
  -webkit-text-stroke: 3px var(--map-land);
  paint-order: stroke;
}

.map-marker button {
  display: block;
  width: 100%;
  height: 100%;
  padding: 0;
  font: inherit;
  font-size: 14px;
  cursor: pointer;
}
.map-marker button:focus-visible {
  outline: 2px solid var(--map-selectedPin);
  outline-offset: 2px;
}
.map-cluster {
  border: 5px solid var(--map-clusterHalo);
  border-radius: 50%;
  background: var(--map-cluster) padding-box;
  color: var(--map-clusterText);
}
.map-pin {
  border: 0;
  border-radius: 12px;
  background: none;
  fill: var(--map-outline);
  transform-origin: bottom;
  transition: transform 150ms;
}
.map-pin:active,
.map-pin[aria-current='true'] {
  transform: scale(1.15);
}
.map-pin-body {
  fill: var(--map-pin);
  stroke: var(--map-outline);
  stroke-width: 1.5;
}
[aria-current='true'] .map-pin-body {
  fill: var(--map-selectedPin);
}

.map-root .map-canvas .leaflet-bar {
  display: grid;
  gap: 8px;
  margin: 12px;
  border: 0;
  box-shadow: none;
}
.map-root .map-canvas .leaflet-bar a {
  width: 44px;
  height: 44px;
  border: 1px solid var(--map-road);
  border-radius: 50%;
  background: var(--map-control);
  color: var(--map-label);
  font: inherit;
  font-size: 22px;
  line-height: 42px;
  text-indent: 0;
}
.map-root .leaflet-bar .leaflet-disabled,
.map-root .leaflet-bar a:active,
.map-cluster:active {
  opacity: 0.6;
}

.map-attribution {
  position: absolute;
  right: 0;
  margin: 6px 16px;
  padding: 0 8px;
  border-radius: 8px;
  background: var(--map-land);
  color: var(--map-label);
  font-size: 10px;
  pointer-events: none;
}
