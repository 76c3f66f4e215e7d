@import 'maplibre-gl/dist/maplibre-gl.css';

.maplibregl-marker {
  pointer-events: none;

  &:has([data-testid='map-car']) {
    z-index: 1;
  }

  svg {
    display: block;
  }

  text {
    font-family: Inter-Bold, sans-serif;
    font-weight: normal;
  }
}
