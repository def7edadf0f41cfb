// An import tiles its roads in batches, so that its memory does not grow with the extract. Each
// batch appends one chunk per tile to the chunk file, and each chunk starts with the location of
// the same tile's previous chunk. The index file locates each tile's last chunk.

import { closeSync, openSync, writeFileSync } from 'node:fs';
import { open, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { MAX_TILE_ZOOM } from '@ghatline/domain/maps/mapLayers';
import type { TileAddress } from '../../../ports/BaseMap';
import { decodeRoads, encodeTile, type TileFeature } from './vectorTile';

const CHUNK_FILE_NAME = 'streets.chunks';
const INDEX_FILE_NAME = 'streets.index';

const KEY_BYTES = 4;
const OFFSET_BYTES = 6;
const LOCATION_BYTES = OFFSET_BYTES + 4;
/** The index is a list of entries, sorted by key. */
const ENTRY_BYTES = KEY_BYTES + LOCATION_BYTES;

interface ChunkLocation {
  offset: number;
  length: number;
}

const NO_CHUNK: ChunkLocation = { offset: 0, length: 0 };

export interface StreetTile {
  address: TileAddress;
  roads: TileFeature[];
}

interface StreetWriter {
  appendTiles(tiles: Iterable<StreetTile>): void;
  finish(): Promise<void>;
}

type StreetReader = (address: TileAddress) => Promise<TileFeature[]>;

function getTileKey({ z, x, y }: TileAddress): number {
  return (z * 2 ** MAX_TILE_ZOOM + x) * 2 ** MAX_TILE_ZOOM + y;
}

function writeLocation(buffer: Buffer, position: number, { offset, length }: ChunkLocation): void {
  buffer.writeUIntLE(offset, position, OFFSET_BYTES);
  buffer.writeUInt32LE(length, position + OFFSET_BYTES);
}

function readLocation(buffer: Buffer, position: number): ChunkLocation {
  return {
    offset: buffer.readUIntLE(position, OFFSET_BYTES),
    length: buffer.readUInt32LE(position + OFFSET_BYTES),
  };
}

function findLastChunk(index: Buffer, key: number): ChunkLocation {
  let low = 0;
  let high = index.length / ENTRY_BYTES;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    const middleKey = index.readUInt32LE(middle * ENTRY_BYTES);
    if (middleKey === key) return readLocation(index, middle * ENTRY_BYTES + KEY_BYTES);
    if (middleKey < key) low = middle + 1;
    else high = middle;
  }
  return NO_CHUNK;
}

export function createStreetWriter(datasetDirectory: string): StreetWriter {
  const fileDescriptor = openSync(join(datasetDirectory, CHUNK_FILE_NAME), 'w');
  const lastChunks = new Map<number, ChunkLocation>();
  let fileLength = 0;

  return {
    appendTiles(tiles) {
      const buffers: Uint8Array[] = [];
      for (const { address, roads } of tiles) {
        const key = getTileKey(address);
        const chunk = Buffer.concat([Buffer.alloc(LOCATION_BYTES), encodeTile({ roads })]);
        writeLocation(chunk, 0, lastChunks.get(key) ?? NO_CHUNK);
        lastChunks.set(key, { offset: fileLength, length: chunk.length });
        fileLength += chunk.length;
        buffers.push(chunk);
      }
      writeFileSync(fileDescriptor, Buffer.concat(buffers));
    },
    async finish() {
      closeSync(fileDescriptor);
      const index = Buffer.alloc(lastChunks.size * ENTRY_BYTES);
      const entries = [...lastChunks].sort(([firstKey], [secondKey]) => firstKey - secondKey);
      for (const [entryIndex, [key, location]] of entries.entries()) {
        index.writeUInt32LE(key, entryIndex * ENTRY_BYTES);
        writeLocation(index, entryIndex * ENTRY_BYTES + KEY_BYTES, location);
      }
      await writeFile(join(datasetDirectory, INDEX_FILE_NAME), index);
    },
  };
}

export async function openStreetReader(datasetDirectory: string): Promise<StreetReader> {
  const index = await readFile(join(datasetDirectory, INDEX_FILE_NAME));

  return async (address) => {
    const roadLists: TileFeature[][] = [];
    const file = await open(join(datasetDirectory, CHUNK_FILE_NAME));
    try {
      let location = findLastChunk(index, getTileKey(address));
      while (location.length > 0) {
        const chunk = Buffer.alloc(location.length);
        await file.read(chunk, 0, location.length, location.offset);
        roadLists.push(decodeRoads(chunk.subarray(LOCATION_BYTES)));
        location = readLocation(chunk, 0);
      }
    } finally {
      await file.close();
    }
    return roadLists.flat();
  };
}
