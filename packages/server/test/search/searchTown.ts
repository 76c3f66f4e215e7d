// Builds small towns from lists of names, and queries them as a rider.
import { createTextMap, importTextMap } from '../support/textMap.ts';

// Ideographs provide as many one-character node names as a town needs.
const FIRST_NODE_CODE_POINT = 0x4e00;
const SITES_PER_STREET = 12;

/**
 * `streets` maps each street name to the sites along it, 50 m apart: a house
 * number, tags, or null for a vacant site. The streets are parallel, and
 * `crossStreet` joins their western ends.
 */
export async function importSearchTown(
  context,
  { streets, crossStreet, origin, ...cityFields }
) {
  let nodeCount = 0;
  const createNodeName = () =>
    String.fromCodePoint(FIRST_NODE_CODE_POINT + nodeCount++);
  const nodes = {};
  const ways = {};
  const rows = [];
  const nodeNamesByStreet = {};

  for (const [name, sites] of Object.entries(streets)) {
    const [westEnd, eastEnd] = [createNodeName(), createNodeName()];
    const siteNodeNames = sites.map(site => {
      const nodeName = createNodeName();
      const tags =
        typeof site === 'string' ? { 'addr:housenumber': site } : { ...site };
      nodes[nodeName] = tags['addr:housenumber']
        ? { 'addr:street': name, ...tags }
        : tags;
      return nodeName;
    });
    ways[westEnd + eastEnd] = { highway: 'residential', name };
    nodeNamesByStreet[name] = { westEnd, siteNodeNames };
    rows.push(
      `  ${siteNodeNames.join(' ')}`,
      westEnd + '--'.repeat(SITES_PER_STREET) + eastEnd,
      '|',
      '|',
      '|',
      '|',
      '|',
      '|'
    );
  }
  const westEnds = Object.values(nodeNamesByStreet).map(
    ({ westEnd }) => westEnd
  );
  ways[westEnds.join('')] = { highway: 'secondary', name: crossStreet };

  const map = createTextMap({
    drawing: rows.join('\n'),
    ways,
    nodes,
    origin,
    cellSizeM: 25,
  });
  const { area } = await importTextMap(context, map, cityFields);
  return {
    area,
    getSite: (street, index) =>
      map.getCoordinate(nodeNamesByStreet[street].siteNodeNames[index]),
    getCorner: street => map.getCoordinate(nodeNamesByStreet[street].westEnd),
  };
}

export async function createPlacesClient(server) {
  const { api } = await server.createRider();

  async function searchPlaces(q, position = {}) {
    const response = await api
      .get('/places/autocomplete')
      .query({ q, ...position })
      .expect(200);
    return response.body.items;
  }

  async function searchLabels(q, position) {
    return (await searchPlaces(q, position)).map(place => place.label);
  }

  return {
    api,
    searchPlaces,
    searchLabels,
    /** The prefixes of `text` that lack `label` after a shorter one listed it, or `text` if none did. */
    async listDroppingPrefixes(text, label, position) {
      const prefixes = [...text].map((_, index) => text.slice(0, index + 1));
      const isListed = await Promise.all(
        prefixes.map(async prefix =>
          (await searchLabels(prefix, position)).includes(label)
        )
      );
      const firstIndex = isListed.indexOf(true);
      return firstIndex === -1
        ? [text]
        : prefixes.filter((_, index) => index > firstIndex && !isListed[index]);
    },
    async reverseGeocode({ lat, lon }) {
      return (await api.get('/places/reverse').query({ lat, lon }).expect(200))
        .body;
    },
  };
}
