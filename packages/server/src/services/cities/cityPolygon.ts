// Normalizes the GeoJSON forms that map editors save to one Polygon or MultiPolygon.
import type { AreaPolygon } from '@evenfare/shared/contract/areas';
import { z } from 'zod';
import {
  isClosedLine,
  type Line,
  type Polygon,
  type Position,
} from './geometry/positions.ts';

export const SWAPPED_AXES_MESSAGE =
  'Latitude and longitude look swapped. GeoJSON positions are [longitude, latitude]';

function closeLine(line: Line): Line {
  return isClosedLine(line) ? line : [...line, ...line.slice(0, 1)];
}

// A third number, the altitude, is dropped.
const positionSchema = z
  .tuple([z.number(), z.number()], z.number())
  .transform(([lon, lat]): Position => [lon, lat]);
const ringsSchema = z
  .array(z.array(positionSchema).min(3).transform(closeLine))
  .min(1);

const geometrySchema = z.union([
  z
    .object({ type: z.literal('Polygon'), coordinates: ringsSchema })
    .transform(geometry => [geometry.coordinates]),
  z
    .object({
      type: z.literal('MultiPolygon'),
      coordinates: z.array(ringsSchema).min(1),
    })
    .transform(geometry => geometry.coordinates),
]);
const featureSchema = z
  .object({ type: z.literal('Feature'), geometry: geometrySchema })
  .transform(feature => feature.geometry);
const featureCollectionSchema = z
  .object({
    type: z.literal('FeatureCollection'),
    features: z.array(featureSchema).min(1),
  })
  .transform(collection => collection.features.flat());
const partsSchema = z.union([
  geometrySchema,
  featureSchema,
  featureCollectionSchema,
]);

function isInRange(lon: number, lat: number): boolean {
  return Math.abs(lon) <= 180 && Math.abs(lat) <= 90;
}

function findRangeProblem(parts: Polygon[]): string | null {
  const position = parts.flat(2).find(([lon, lat]) => !isInRange(lon, lat));
  if (!position) {
    return null;
  }
  return isInRange(position[1], position[0])
    ? SWAPPED_AXES_MESSAGE
    : `[${position.join(', ')}] is not a longitude and latitude in degrees (WGS 84)`;
}

export const cityPolygonSchema = z
  .looseObject({})
  .transform((geoJson, context): AreaPolygon => {
    const parts = partsSchema.safeParse(geoJson).data;
    if (!parts) {
      context.addIssue(
        'Use a GeoJSON Polygon or MultiPolygon whose rings have at least three [longitude, latitude] number pairs, or a Feature or FeatureCollection of them'
      );
      return z.NEVER;
    }
    const rangeProblem = findRangeProblem(parts);
    if (rangeProblem) {
      context.addIssue(rangeProblem);
      return z.NEVER;
    }
    return parts.length === 1
      ? { type: 'Polygon', coordinates: parts.flat() }
      : { type: 'MultiPolygon', coordinates: parts };
  });
