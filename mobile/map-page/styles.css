@import 'leaflet/dist/leaflet.css';

html,
body,
#map {
  height: 100%;
  margin: 0;
  overflow: hidden;
  outline: none;
  background: var(--land);
  font-family: system-ui, sans-serif;
  user-select: none;
  -webkit-tap-highlight-color: transparent;
}

/* The dots show movement where the archive has nothing to draw. */
#map .leaflet-tile {
  background: radial-gradient(var(--land-grid) 1px, transparent 1.5px) 0 0 / 32px 32px;
  mix-blend-mode: normal;
}

#center-pin,
#footer {
  position: fixed;
  z-index: 1000;
  pointer-events: none;
}

#center-pin {
  top: 50%;
  left: 50%;
}

#footer {
  bottom: 0;
  left: 0;
  color: var(--text);
}

#footer .leaflet-control-scale {
  float: none;
  margin: 0 8px 2px;
}

#footer .leaflet-control-scale-line {
  border-color: var(--text);
  background: var(--land);
  color: inherit;
  font-size: 12px;
  text-shadow: none;
}

#attribution {
  padding: 2px 8px;
  background: var(--land);
  font-size: 9px;
  opacity: 0.9;
}

.circle {
  fill: var(--primary);
  fill-opacity: 0.1;
  stroke: var(--primary);
  stroke-width: 2;
}

.marker-group button,
.pin::before,
.user-location::before {
  position: absolute;
  box-sizing: border-box;
  border: 2px solid var(--on-fill);
  border-radius: 50%;
  box-shadow: 0 0 4px rgba(0, 0, 0, 0.35);
}

.marker-group button {
  top: 10%;
  left: 10%;
  width: 80%;
  height: 80%;
  margin: 0;
  padding: 0;
  background: var(--primary);
  color: var(--on-fill);
  font-size: 15px;
  font-weight: 700;
}

/* The one square corner is the tip, and the shape rotates around it. */
.pin::before {
  content: '';
  bottom: 0;
  left: 0;
  width: 34px;
  height: 34px;
  border-bottom-left-radius: 0;
  background: radial-gradient(var(--on-fill) 5px, var(--primary) 6px);
  transform: rotate(-45deg);
  transform-origin: bottom left;
}

.user-location::before {
  content: '';
  width: 18px;
  height: 18px;
  background: var(--user-location);
  transform: translate(-50%, -50%);
}
