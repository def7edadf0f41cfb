import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { finished } from 'node:stream/promises';
import { OSMTransform } from 'osm-pbf-parser-node';
import { StartupError } from '../../core/common/StartupError';
import type { OsmElement } from './osmElements';

interface OsmBlock {
  elements: OsmElement[];
  /** The share of the file that has been read, from 0 to 1. */
  progress: number;
}

async function* parseBlocks(filePath: string): AsyncGenerator<OsmBlock> {
  const { size } = await stat(filePath);
  if (size === 0) throw new StartupError(`${filePath} is empty.`);
  // The parser throws synchronously on damaged data, which a pipe would leave uncaught.
  const parser = new OSMTransform();
  let offset = 0;
  for await (const chunk of createReadStream(filePath) as AsyncIterable<Buffer>) {
    if (offset === 0 && !chunk.subarray(0, 32).includes('OSMHeader')) {
      throw new StartupError(`${filePath} is not an OpenStreetMap PBF file.`);
    }
    offset += chunk.length;
    parser.write(chunk);
    while (parser.readableLength > 0) {
      const elements = (parser.read() as OsmElement[]).filter((element) => 'type' in element);
      yield { elements, progress: offset / size };
    }
  }
  await finished(parser.end().resume());
}

/** Reads a PBF file one block at a time. A missing or damaged file throws `StartupError`. */
export async function* readOsmBlocks(filePath: string): AsyncGenerator<OsmBlock> {
  try {
    yield* parseBlocks(filePath);
  } catch (error) {
    if (error instanceof StartupError || !(error instanceof Error)) throw error;
    const problem = 'syscall' in error ? 'cannot be read' : 'is damaged or incomplete';
    throw new StartupError(`${filePath} ${problem} (${error.message}).`, { cause: error });
  }
}
