// Maps OpenStreetMap tags to a vector tile layer, its properties and its first zoom.
import type { Tags } from '../cities/mapData.ts';
import { hasFlag } from '../cities/roads.ts';

export interface FeatureRule {
  layer: 'water' | 'park' | 'aeroway' | 'building' | 'road' | 'place' | 'poi';
  minZoom: number;
  properties: Record<string, string | number>;
  key: string;
  /** null matches any value of `key`. */
  values: Set<string> | null;
}

/** `selector` is `key` or `key=value|value`. */
function defineRule(
  layer: FeatureRule['layer'],
  minZoom: number,
  selector: string,
  properties: FeatureRule['properties'] = {}
): FeatureRule {
  const [key = '', valueList] = selector.split('=');
  const values = valueList ? new Set(valueList.split('|')) : null;
  return { layer, minZoom, properties, key, values };
}

export const SEA_RULE = defineRule('water', 8, 'natural=coastline');

export const AREA_RULES = [
  defineRule('water', 8, 'natural=water'),
  defineRule('water', 8, 'waterway=riverbank|dock'),
  defineRule('water', 8, 'landuse=reservoir'),
  defineRule('building', 14, 'building'),
  defineRule('building', 13, 'aeroway=terminal'),
  defineRule(
    'park',
    9,
    'leisure=park|nature_reserve|golf_course|garden|common'
  ),
  defineRule('park', 9, 'natural=wood'),
  defineRule('park', 9, 'landuse=forest|cemetery|recreation_ground'),
  defineRule('park', 13, 'landuse=grass|meadow|village_green'),
  defineRule('park', 13, 'leisure=pitch'),
  defineRule('aeroway', 10, 'aeroway=runway', { class: 'runway' }),
  defineRule('aeroway', 11, 'aeroway=apron', { class: 'apron' }),
];

export const LINE_RULES = [
  defineRule('road', 8, 'highway=motorway', { class: 'motorway' }),
  defineRule('road', 8, 'highway=trunk|primary', { class: 'main' }),
  defineRule('road', 10, 'highway=secondary', { class: 'main' }),
  defineRule('road', 11, 'highway=motorway_link|trunk_link', { class: 'main' }),
  defineRule('road', 10, 'highway=tertiary', { class: 'street' }),
  defineRule(
    'road',
    11,
    'highway=residential|unclassified|living_street|primary_link|secondary_link|tertiary_link',
    { class: 'street' }
  ),
  defineRule('road', 14, 'highway=service|pedestrian', { class: 'service' }),
  defineRule('road', 12, 'railway=rail|light_rail|subway', { class: 'rail' }),
  defineRule('aeroway', 10, 'aeroway=runway', { class: 'runway' }),
  defineRule('aeroway', 12, 'aeroway=taxiway', { class: 'taxiway' }),
];

// Rank 1 is the most important.
export const LABEL_RULES = [
  defineRule('place', 8, 'place=city', { class: 'city' }),
  defineRule('place', 9, 'place=town', { class: 'town' }),
  defineRule('place', 11, 'place=village', { class: 'village' }),
  defineRule('place', 10, 'place=suburb|borough', { class: 'suburb' }),
  defineRule('place', 12, 'place=neighbourhood|quarter|hamlet', {
    class: 'neighborhood',
  }),
  defineRule('poi', 10, 'aeroway=aerodrome', { rank: 1 }),
  defineRule('poi', 13, 'aeroway=terminal', { rank: 2 }),
  defineRule('poi', 13, 'railway=station', { rank: 2 }),
  defineRule('poi', 13, 'amenity=hospital|university|ferry_terminal', {
    rank: 2,
  }),
  defineRule('poi', 13, 'leisure=stadium', { rank: 2 }),
  defineRule('poi', 14, 'tourism=museum|attraction|zoo|aquarium', { rank: 3 }),
  defineRule('poi', 14, 'leisure=park|golf_course|marina', { rank: 3 }),
  defineRule('poi', 14, 'shop=mall', { rank: 3 }),
  defineRule('poi', 14, 'tourism=hotel', { rank: 4 }),
  defineRule('poi', 14, 'amenity=theatre|cinema|townhall|library|college', {
    rank: 4,
  }),
];

/** Returns the first rule that matches `tags`. */
export function findRule(
  rules: FeatureRule[],
  tags: Tags
): FeatureRule | undefined {
  return rules.find(({ key, values }) =>
    values ? values.has(tags[key] ?? '') : hasFlag(tags, key)
  );
}
