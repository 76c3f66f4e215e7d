// The coordinates of every node, in parallel arrays sorted by id. A Map would
// take several times the memory and holds at most 2^24 entries.
import type { Coordinate } from '@evenfare/shared/contract/places';
import type { MapWay } from '../mapData.ts';

type NodeRun = Pick<MapWay, 'nodeIds' | 'coordinates'>;

export class NodeStore {
  private ids: number[] = [];
  private latitudes: number[] = [];
  private longitudes: number[] = [];

  addNode(id: number, { lat, lon }: Coordinate): void {
    this.ids.push(id);
    this.latitudes.push(lat);
    this.longitudes.push(lon);
  }

  /** Call once, after the last `addNode` and before `resolveRuns`. */
  sortById(): void {
    const { ids, latitudes, longitudes } = this;
    const sortedIndexes = [...ids.keys()].sort(
      (a, b) => (ids[a] ?? 0) - (ids[b] ?? 0)
    );
    const reorderValues = (values: number[]) =>
      sortedIndexes.map(index => values[index] ?? 0);
    this.ids = reorderValues(ids);
    this.latitudes = reorderValues(latitudes);
    this.longitudes = reorderValues(longitudes);
  }

  /** Splits `nodeIds` at missing nodes, keeping the runs of two or more. */
  resolveRuns(nodeIds: number[]): NodeRun[] {
    let run: NodeRun = { nodeIds: [], coordinates: [] };
    const runs = [run];
    for (const nodeId of nodeIds) {
      const coordinate = this.findCoordinate(nodeId);
      if (coordinate) {
        run.nodeIds.push(nodeId);
        run.coordinates.push(coordinate);
      } else {
        run = { nodeIds: [], coordinates: [] };
        runs.push(run);
      }
    }
    return runs.filter(({ coordinates }) => coordinates.length >= 2);
  }

  private findCoordinate(id: number): Coordinate | null {
    let low = 0;
    let high = this.ids.length;
    while (low < high) {
      const middle = (low + high) >>> 1;
      if ((this.ids[middle] ?? Infinity) < id) {
        low = middle + 1;
      } else {
        high = middle;
      }
    }
    const lat = this.latitudes[low];
    const lon = this.longitudes[low];
    const isFound =
      this.ids[low] === id && lat !== undefined && lon !== undefined;
    return isFound ? { lat, lon } : null;
  }
}
