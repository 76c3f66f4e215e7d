// Draws a route's shape and its waypoint markers.
import type { Coordinate } from '@evenfare/shared/contract/places';
import { getLongitudeScale } from '@evenfare/shared/geo/distance';
import type { Receipt, ReceiptWaypoint } from './receipt.ts';
import { COLORS, drawText } from './receiptText.ts';

const PADDING = 22;
const MARKER_RADIUS = 5;
const MARKER_COLORS = {
  pickup: COLORS.accent,
  stop: COLORS.ink,
  destination: COLORS.danger,
};

interface Point {
  x: number;
  y: number;
}

interface Frame extends Point {
  width: number;
  height: number;
}

function computeRange(values: number[]) {
  const min = values.reduce((first, second) => Math.min(first, second));
  const max = values.reduce((first, second) => Math.max(first, second));
  return { center: (min + max) / 2, span: Math.max(max - min, Number.EPSILON) };
}

/** An equirectangular projection that centers `coordinates` in `frame`. */
function createProjection(coordinates: Coordinate[], frame: Frame) {
  const latRange = computeRange(coordinates.map(({ lat }) => lat));
  const lonRange = computeRange(coordinates.map(({ lon }) => lon));
  const lonFactor = getLongitudeScale(latRange.center);
  const scale = Math.min(
    (frame.width - 2 * PADDING) / (lonRange.span * lonFactor),
    (frame.height - 2 * PADDING) / latRange.span
  );
  return ({ lat, lon }: Coordinate): Point => ({
    x: frame.x + frame.width / 2 + (lon - lonRange.center) * lonFactor * scale,
    y: frame.y + frame.height / 2 - (lat - latRange.center) * scale,
  });
}

/** `index` is the waypoint's index in the trip, and so a stop's number. */
export function drawMarker(
  document: PDFKit.PDFDocument,
  kind: ReceiptWaypoint['kind'],
  index: number,
  { x, y }: Point
): void {
  document.circle(x, y, MARKER_RADIUS + 1.5).fill(COLORS.raised);
  document.circle(x, y, MARKER_RADIUS).fill(MARKER_COLORS[kind]);
  if (kind !== 'stop') {
    document.circle(x, y, 1.8).fill(COLORS.onFill);
    return;
  }
  drawText(document, String(index), {
    x: x - MARKER_RADIUS,
    y: y - 4,
    width: 2 * MARKER_RADIUS,
    style: 'marker',
    align: 'center',
  });
}

export function drawRoute(
  document: PDFKit.PDFDocument,
  { route, waypoints }: Receipt,
  frame: Frame
): void {
  const projectCoordinate = createProjection(
    [...route, ...waypoints.map(waypoint => waypoint.coordinate)],
    frame
  );
  document
    .roundedRect(frame.x, frame.y, frame.width, frame.height, 10)
    .fill(COLORS.mapLand);

  route.map(projectCoordinate).forEach(({ x, y }, index) => {
    if (index === 0) {
      document.moveTo(x, y);
    } else {
      document.lineTo(x, y);
    }
  });
  document.lineWidth(2.5).stroke(COLORS.accent);

  waypoints.forEach(({ kind, coordinate }, index) => {
    drawMarker(document, kind, index, projectCoordinate(coordinate));
  });
  drawText(document, '© OpenStreetMap contributors', {
    x: frame.x,
    y: frame.y + frame.height - 14,
    width: frame.width - 8,
    style: 'footnote',
    align: 'right',
  });
}
