// Streams an .osm or .osm.pbf file and collects its elements.
import { open } from 'node:fs/promises';
import { CityImportError, describeError } from '../importError.ts';
import type { MapNode } from '../mapData.ts';
import { NodeStore } from './nodeStore.ts';
import type { OsmElement, OsmRelation, OsmWay } from './osmElement.ts';
import { parsePbf } from './parsePbf.ts';
import { parseXml } from './parseXml.ts';

export interface Extract {
  nodeStore: NodeStore;
  taggedNodes: MapNode[];
  waysById: Map<number, OsmWay>;
  relations: OsmRelation[];
}

async function* readChunks(
  mapPath: string,
  onProgress: (fraction: number) => void
): AsyncGenerator<Buffer> {
  const file = await open(mapPath).catch((error: unknown) => {
    throw new CityImportError(
      `The map ${mapPath} cannot be opened: ${describeError(error)}`
    );
  });
  const { size } = await file.stat();
  const stream = file.createReadStream();
  for await (const chunk of stream) {
    yield chunk;
    onProgress(stream.bytesRead / size);
  }
  if (size === 0) {
    throw new Error('the file is empty');
  }
}

function addElement(extract: Extract, element: OsmElement): void {
  if (element.type === 'way') {
    extract.waysById.set(element.id, element);
  } else if (element.type === 'relation') {
    extract.relations.push(element);
  } else {
    const { id, lat, lon, tags } = element;
    if (!(Math.abs(lat) <= 90 && Math.abs(lon) <= 180)) {
      throw new Error(`node ${id} has no valid coordinate`);
    }
    extract.nodeStore.addNode(id, element);
    if (tags) {
      extract.taggedNodes.push({ id, lat, lon, tags });
    }
  }
}

export async function readExtract(
  mapPath: string,
  onProgress: (fraction: number) => void
): Promise<Extract> {
  const extract: Extract = {
    nodeStore: new NodeStore(),
    taggedNodes: [],
    waysById: new Map(),
    relations: [],
  };
  const parseElements = /\.pbf$/i.test(mapPath) ? parsePbf : parseXml;
  try {
    await parseElements(readChunks(mapPath, onProgress), element =>
      addElement(extract, element)
    );
  } catch (error) {
    throw error instanceof CityImportError
      ? error
      : new CityImportError(
          `The map ${mapPath} is truncated or corrupt (${describeError(error)}). Download it again.`
        );
  }
  extract.nodeStore.sortById();
  return extract;
}
