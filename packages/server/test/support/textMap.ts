// Turns a street map drawn as text into an OpenStreetMap file and a city file.
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import escapeHtml from 'escape-html';
import { importCityFile } from './importCityFile.ts';

const METERS_PER_DEGREE = 111_195;
const POLYGON_MARGIN_M = 1000;
const MISSING_NODE_ID = 999_999;

function formatTags(tags = {}) {
  return Object.entries(tags)
    .map(([key, value]) => `<tag k="${key}" v="${escapeHtml(value)}"/>`)
    .join('');
}

/**
 * Each letter or digit in `drawing` is a node; other characters are decoration.
 * One character is `cellSizeM` wide and high, and `origin` is the top-left node.
 *
 * - `ways` maps a string of node names to tags. `?` is a node outside the extract.
 * - `nodes` maps a node name to tags.
 * - `relations` lists `{ tags, members }`, where `members` maps a node name or
 *   a key of `ways` to its role.
 */
export function createTextMap({
  drawing,
  ways,
  nodes = {},
  relations = [],
  cellSizeM = 100,
  origin = { lat: 41.5, lon: -71.3 },
}) {
  const cells = drawing.split('\n').flatMap((line, row) =>
    [...line.matchAll(/[\p{L}\d]/gu)].map(match => ({
      name: match[0],
      row,
      column: match.index,
    }))
  );
  const firstRow = Math.min(...cells.map(cell => cell.row));
  const firstColumn = Math.min(...cells.map(cell => cell.column));
  const points = cells.map(({ name, row, column }, index) => ({
    name,
    id: index + 1,
    eastM: (column - firstColumn) * cellSizeM,
    northM: (firstRow - row) * cellSizeM,
  }));
  const wayKeys = Object.keys(ways);

  function getPoint(name) {
    const matches = points.filter(point => point.name === name);
    if (matches.length !== 1) {
      throw new Error(
        `Node "${name}" occurs ${matches.length} times in the drawing`
      );
    }
    return matches[0];
  }

  function computeCoordinate(eastM, northM) {
    const lonScale = Math.cos((origin.lat * Math.PI) / 180);
    return {
      lat: Number((origin.lat + northM / METERS_PER_DEGREE).toFixed(7)),
      lon: Number(
        (origin.lon + eastM / METERS_PER_DEGREE / lonScale).toFixed(7)
      ),
    };
  }

  /** The coordinate of a node, or one at an offset from it. */
  function getCoordinate(name, { eastM = 0, northM = 0 } = {}) {
    const point = getPoint(name);
    return computeCoordinate(point.eastM + eastM, point.northM + northM);
  }

  function formatNode({ name, id }) {
    const { lat, lon } = getCoordinate(name);
    return `<node id="${id}" lat="${lat}" lon="${lon}">${formatTags(nodes[name])}</node>`;
  }

  function formatWay(key, index) {
    const refs = [...key].map(
      name =>
        `<nd ref="${name === '?' ? MISSING_NODE_ID : getPoint(name).id}"/>`
    );
    return `<way id="${index + 1}">${refs.join('')}${formatTags(ways[key])}</way>`;
  }

  function formatRelation({ tags, members }, index) {
    const memberElements = Object.entries(members).map(([key, role]) =>
      key in ways
        ? `<member type="way" ref="${wayKeys.indexOf(key) + 1}" role="${role}"/>`
        : `<member type="node" ref="${getPoint(key).id}" role="${role}"/>`
    );
    return `<relation id="${index + 1}">${memberElements.join('')}${formatTags(tags)}</relation>`;
  }

  function createPolygon() {
    const eastM =
      Math.max(...points.map(point => point.eastM)) + POLYGON_MARGIN_M;
    const southM =
      Math.min(...points.map(point => point.northM)) - POLYGON_MARGIN_M;
    const corners = [
      computeCoordinate(-POLYGON_MARGIN_M, southM),
      computeCoordinate(eastM, southM),
      computeCoordinate(eastM, POLYGON_MARGIN_M),
      computeCoordinate(-POLYGON_MARGIN_M, POLYGON_MARGIN_M),
    ].map(({ lat, lon }) => [lon, lat]);
    return { type: 'Polygon', coordinates: [[...corners, corners[0]]] };
  }

  return {
    getCoordinate,
    getPlace: (name, offset = {}) => ({
      label: nodes[name]?.name ?? name,
      ...getCoordinate(name, offset),
    }),
    nodeNames: points.map(point => point.name),
    polygon: createPolygon(),
    osmXml: [
      '<?xml version="1.0" encoding="UTF-8"?>',
      '<osm version="0.6">',
      ...points.map(formatNode),
      ...wayKeys.map(formatWay),
      ...relations.map(formatRelation),
      '</osm>',
    ].join('\n'),
  };
}

/** Writes `map.osm` and `city.json` into `directory`, and returns the latter's path. */
export async function writeCityFiles(directory, textMap, cityFields = {}) {
  const cityFilePath = path.join(directory, 'city.json');
  const cityFile = {
    name: 'Testville',
    map: 'map.osm',
    country: 'US',
    languages: ['en'],
    timeZone: 'America/New_York',
    currency: 'USD',
    distanceUnit: 'mi',
    drivingSide: 'right',
    emergencyNumber: '911',
    polygon: textMap.polygon,
    ...cityFields,
  };
  await writeFile(path.join(directory, 'map.osm'), textMap.osmXml);
  await writeFile(cityFilePath, JSON.stringify(cityFile));
  return cityFilePath;
}

/** `cityFields` overrides fields of the city file; the default name is the test city's. */
export async function importTextMap(
  storageContext,
  textMap,
  cityFields = {},
  importOptions = {}
) {
  const directory = await mkdtemp(path.join(tmpdir(), 'evenfare-map-'));
  try {
    const cityFilePath = await writeCityFiles(directory, textMap, cityFields);
    return await importCityFile(storageContext, cityFilePath, importOptions);
  } finally {
    await rm(directory, { recursive: true });
  }
}
