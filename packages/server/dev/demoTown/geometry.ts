// Plane geometry in meters east (x) and north (y) of the town center.
export interface Point {
  x: number;
  y: number;
}

const CURVE_STEP_M = 30;

/** Parses "x,y x,y …", the notation of an SVG polyline. */
export function parsePoints(text: string): Point[] {
  return text.trim().split(/\s+/).map(parsePoint);
}

export function parsePoint(text: string): Point {
  const [x, y] = text.split(',');
  return { x: Number(x), y: Number(y) };
}

/** Equal keys mean the same map node. */
export function formatPointKey({ x, y }: Point): string {
  return `${Math.round(x * 10)},${Math.round(y * 10)}`;
}

export function measureDistance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

/** Clamps `index` to the ends of `line`. */
export function getVertex(line: Point[], index: number): Point {
  const vertex = line[Math.max(0, Math.min(line.length - 1, index))];
  if (!vertex) throw new Error('line has no vertices');
  return vertex;
}

export function findNearestIndex(points: Point[], target: Point): number {
  const distances = points.map(point => measureDistance(point, target));
  return distances.indexOf(Math.min(...distances));
}

/** Rotates `offset` counterclockwise and adds it to `origin`. */
export function addRotated(origin: Point, offset: Point, degrees: number) {
  const sin = Math.sin((degrees * Math.PI) / 180);
  const cos = Math.cos((degrees * Math.PI) / 180);
  return {
    x: origin.x + offset.x * cos - offset.y * sin,
    y: origin.y + offset.x * sin + offset.y * cos,
  };
}

/** Samples the Catmull-Rom span after `controls[index]`, without its end point. */
function sampleSpan(controls: Point[], index: number): Point[] {
  const before = getVertex(controls, index - 1);
  const start = getVertex(controls, index);
  const end = getVertex(controls, index + 1);
  const after = getVertex(controls, index + 2);
  const length = measureDistance(start, end);
  // Scaling the tangents by span length keeps a short span from looping.
  const startScale = length / (length + measureDistance(before, start));
  const endScale = length / (length + measureDistance(end, after));
  const stepCount = Math.ceil(length / CURVE_STEP_M);
  return Array.from({ length: stepCount }, (_, step) => {
    const t = step / stepCount;
    const interpolate = (axis: keyof Point) =>
      start[axis] +
      (end[axis] - start[axis]) * t * t * (3 - 2 * t) +
      (end[axis] - before[axis]) * startScale * t * (1 - t) ** 2 -
      (after[axis] - start[axis]) * endScale * t * t * (1 - t);
    return { x: interpolate('x'), y: interpolate('y') };
  });
}

/** A smooth line through every control point. */
export function buildCurve(controls: Point[]): Point[] {
  return controls.flatMap((control, index) =>
    index < controls.length - 1 ? sampleSpan(controls, index) : [control]
  );
}

export function closeRing(points: Point[]): Point[] {
  return [...points, getVertex(points, 0)];
}

export function buildSmoothRing(controls: Point[]): Point[] {
  const wrapped = [...controls.slice(-1), ...controls, ...controls.slice(0, 2)];
  return closeRing(
    controls.flatMap((_, index) => sampleSpan(wrapped, index + 1))
  );
}

/** The point `distanceM` to the right of a vertex; negative is to the left. */
export function offsetVertex(line: Point[], index: number, distanceM: number) {
  const previous = getVertex(line, index - 1);
  const next = getVertex(line, index + 1);
  const { x, y } = getVertex(line, index);
  const scale = distanceM / measureDistance(previous, next);
  return {
    x: x + (next.y - previous.y) * scale,
    y: y - (next.x - previous.x) * scale,
  };
}

export function offsetLine(line: Point[], distanceM: number): Point[] {
  return line.map((_, index) => offsetVertex(line, index, distanceM));
}

export function isInsideRing({ x, y }: Point, ring: Point[]): boolean {
  const crossedEdges = ring.filter((start, index) => {
    const end = getVertex(ring, index + 1);
    return (
      start.y > y !== end.y > y &&
      x < start.x + ((y - start.y) / (end.y - start.y)) * (end.x - start.x)
    );
  });
  return crossedEdges.length % 2 === 1;
}

/** The maximal parts of `line` whose segments all satisfy `predicate`. */
export function filterSegments(
  line: Point[],
  predicate: (start: Point, end: Point, index: number) => boolean
): Point[][] {
  const parts: Point[][] = [];
  line.slice(1).forEach((end, index) => {
    const start = getVertex(line, index);
    if (!predicate(start, end, index)) return;
    const lastPart = parts.at(-1);
    if (lastPart?.at(-1) === start) lastPart.push(end);
    else parts.push([start, end]);
  });
  return parts;
}
