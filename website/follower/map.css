#map-panel {
  grid-area: map;
  position: relative;
  display: grid;
  align-content: center;
  isolation: isolate;
  background: var(--mapWater);
}

#map {
  height: var(--mapHeight, 36vh);
  min-height: 140px;
}

/* Keeps both call buttons on a phone's first screen. */
#content:has(.overdue) + #map-panel {
  --mapHeight: 22vh;
}

#map > div {
  height: 100%;
}

.map-message {
  padding: 16px 20px;
  font-size: 0.875rem;
  text-align: center;
}

#recentre {
  position: absolute;
  top: 12px;
  right: 12px;
  z-index: 1000;
  background: var(--surface);
  box-shadow: 0 2px 8px var(--shadow);
}

.route-marker,
.boat-marker {
  display: grid;
  place-items: center;
  border-radius: 50%;
}

.route-marker {
  width: 28px;
  height: 28px;
  border: 2px solid var(--surface);
  background: var(--text);
  color: var(--surface);
}

.route-marker.waypoint {
  width: 14px;
  height: 14px;
}

.route-marker .icon {
  width: 14px;
  height: 14px;
}

.boat-marker {
  width: 48px;
  height: 48px;
  color: var(--primary);
}

.boat-marker::before,
.boat-marker::after {
  content: "";
  grid-area: 1 / 1;
  border-radius: 50%;
  background: currentColor;
}

.boat-marker::before {
  width: 100%;
  height: 100%;
  opacity: 0.2;
}

.boat-marker::after {
  z-index: 1;
  width: 16px;
  height: 16px;
  border: 3px solid var(--surface);
}

.boat-marker.stale {
  color: var(--textMuted);
}

.boat-marker.overdue {
  color: var(--danger);
}

@media (min-width: 860px) {
  #map-panel {
    position: sticky;
    top: 0;
    height: 100vh;
  }

  #map {
    height: 100vh;
  }
}

@media (scripting: none) {
  #map {
    display: none;
  }
}
