import type { TransformCallback } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { OSMTransform } from 'osm-pbf-parser-node';
import type { OsmElement, OsmParser } from './osmElement.ts';

// The first batch holds the file header, which has no `type`.
type PbfBatch = (OsmElement | { type?: undefined })[];

/** OSMTransform throws on corrupt input, which a stream would leave uncaught. */
class PbfTransform extends OSMTransform {
  override _transform(
    chunk: Buffer,
    encoding: BufferEncoding,
    callback: TransformCallback
  ): void {
    try {
      super._transform(chunk, encoding, callback);
    } catch (error) {
      callback(error as Error);
    }
  }
}

export const parsePbf: OsmParser = (chunks, onElement) =>
  pipeline(
    chunks,
    new PbfTransform(),
    async (batches: AsyncIterable<unknown>) => {
      for await (const batch of batches) {
        for (const element of batch as PbfBatch) {
          if (element.type) {
            onElement(element);
          }
        }
      }
    }
  );
