/**
 * The rules that Leaflet needs for tiles and markers. Expo would link its whole stylesheet from the page's
 * head, where it would hold up every first load.
 */
export const LEAFLET_STYLES = `
.leaflet-container {
  position: absolute; inset: 0; z-index: 0; overflow: hidden; outline-offset: -2px;
  cursor: grab; touch-action: none; user-select: none; -webkit-user-select: none;
  -webkit-tap-highlight-color: transparent;
}
.leaflet-pane, .leaflet-layer, .leaflet-tile-container, .leaflet-tile, .leaflet-marker-icon {
  position: absolute; top: 0; left: 0; pointer-events: none;
}
.leaflet-tile-pane { z-index: 1; }
.leaflet-marker-pane { z-index: 2; }
.leaflet-interactive { pointer-events: auto; cursor: pointer; }
.leaflet-interactive:active { opacity: 0.6; }
.leaflet-tile:not(.leaflet-tile-loaded) { visibility: hidden; }
.leaflet-zoom-animated { transform-origin: 0 0; }
.leaflet-zoom-anim .leaflet-zoom-animated { transition: transform 0.25s ease-out; }
`;
