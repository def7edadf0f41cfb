import type { Coordinate } from '@ghatline/domain/common/geo';
import { StartupError } from '../../core/common/StartupError';
import { type NodeElement, UNITS_PER_DEGREE } from './osmElements';

const NODES_PER_CHUNK = 1 << 16;
/** A float64 id, an int32 latitude and an int32 longitude. */
const BYTES_PER_NODE = 16;

/** Node positions by id, outside the JavaScript heap. Nodes must arrive in ascending id order. */
export class NodeIndex {
  private readonly chunks: DataView[] = [];
  private nodeCount = 0;

  addNode({ id, lat, lon }: NodeElement): void {
    if (this.nodeCount > 0 && id <= this.getId(this.nodeCount - 1)) {
      throw new StartupError(`Node ${id} is out of order. Sort the file with "osmium sort".`);
    }
    const chunk = this.getChunk(this.nodeCount);
    const offset = getByteOffset(this.nodeCount++);
    chunk.setFloat64(offset, id);
    chunk.setInt32(offset + 8, Math.round(lat * UNITS_PER_DEGREE));
    chunk.setInt32(offset + 12, Math.round(lon * UNITS_PER_DEGREE));
  }

  findCoordinate(id: number): Coordinate | undefined {
    let low = 0;
    let high = this.nodeCount;
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (this.getId(middle) < id) low = middle + 1;
      else high = middle;
    }
    if (low === this.nodeCount || this.getId(low) !== id) return undefined;
    const chunk = this.getChunk(low);
    return {
      lat: chunk.getInt32(getByteOffset(low) + 8) / UNITS_PER_DEGREE,
      lng: chunk.getInt32(getByteOffset(low) + 12) / UNITS_PER_DEGREE,
    };
  }

  private getChunk(nodeIndex: number): DataView {
    return (this.chunks[Math.floor(nodeIndex / NODES_PER_CHUNK)] ??= new DataView(
      new ArrayBuffer(NODES_PER_CHUNK * BYTES_PER_NODE),
    ));
  }

  private getId(nodeIndex: number): number {
    return this.getChunk(nodeIndex).getFloat64(getByteOffset(nodeIndex));
  }
}

function getByteOffset(nodeIndex: number): number {
  return (nodeIndex % NODES_PER_CHUNK) * BYTES_PER_NODE;
}
