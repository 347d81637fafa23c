html,
body,
#map {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#map {
  background: var(--land, transparent);
  font-family: Inter, sans-serif;
  outline: none;
  -webkit-tap-highlight-color: transparent;
  -webkit-touch-callout: none;
  user-select: none;
}

.marker svg {
  display: block;
  overflow: visible;
  pointer-events: none;
}

.touch-target {
  fill: none;
}

.leaflet-interactive .touch-target {
  pointer-events: all;
}

.marker.leaflet-interactive:active {
  opacity: 0.7;
}

/* Above the route and below the pins. */
.leaflet-label-pane {
  z-index: 450;
}

.label-text {
  paint-order: stroke;
  stroke: var(--land);
  stroke-linejoin: round;
  stroke-opacity: 0.85;
  stroke-width: 3px;
}

.leaflet-fade-anim .leaflet-label-pane .marker {
  animation: fade-in 180ms;
}

@keyframes fade-in {
  from {
    opacity: 0;
  }
}
