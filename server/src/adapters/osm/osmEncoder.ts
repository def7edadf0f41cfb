// Field numbers are those of the OSM PBF schemas, fileformat.proto and osmformat.proto.
import { constants, deflateSync } from 'node:zlib';
import Pbf from 'pbf';
import type { OsmTags } from './OsmCollector';
import {
  ELEMENT_TYPES,
  type NodeElement,
  type OsmElement,
  type RelationElement,
  UNITS_PER_DEGREE,
  type WayElement,
} from './osmElements';

/** Maps each string of a block to its index in the block's string table. */
type StringTable = Map<string, number>;

function internString(strings: StringTable, text = ''): number {
  const index = strings.get(text) ?? strings.size;
  strings.set(text, index);
  return index;
}

function internTags(strings: StringTable, tags: OsmTags = {}): [key: number, value: number][] {
  return Object.entries(tags)
    .filter(([, value]) => value !== undefined)
    .map(([key, value]) => [internString(strings, key), internString(strings, value)]);
}

function toDeltas(values: number[]): number[] {
  return values.map((value, index) => value - (values[index - 1] ?? 0));
}

function writeMessage(pbf: Pbf, fieldNumber: number, writeFields: () => void): void {
  pbf.writeMessage(fieldNumber, writeFields, undefined);
}

function writeDenseNodes(pbf: Pbf, strings: StringTable, nodes: NodeElement[]): void {
  const tagIndexes = nodes.flatMap(({ tags }) =>
    tags ? [...internTags(strings, tags).flat(), 0] : 0,
  );
  pbf.writePackedSVarint(1, toDeltas(nodes.map(({ id }) => id)));
  pbf.writePackedSVarint(8, toDeltas(nodes.map(({ lat }) => Math.round(lat * UNITS_PER_DEGREE))));
  pbf.writePackedSVarint(9, toDeltas(nodes.map(({ lon }) => Math.round(lon * UNITS_PER_DEGREE))));
  pbf.writePackedVarint(10, tagIndexes);
}

function writeElement(pbf: Pbf, strings: StringTable, element: WayElement | RelationElement): void {
  const tags = internTags(strings, element.tags);
  const keyIndexes = tags.map(([key]) => key);
  const valueIndexes = tags.map(([, value]) => value);
  pbf.writeVarintField(1, element.id);
  pbf.writePackedVarint(2, keyIndexes);
  pbf.writePackedVarint(3, valueIndexes);
  if (element.type === 'way') return pbf.writePackedSVarint(8, toDeltas(element.refs));

  const roleIndexes = element.members.map(({ role }) => internString(strings, role));
  const typeIndexes = element.members.map(({ type }) => ELEMENT_TYPES.indexOf(type));
  pbf.writePackedVarint(8, roleIndexes);
  pbf.writePackedSVarint(9, toDeltas(element.members.map(({ ref }) => ref)));
  pbf.writePackedVarint(10, typeIndexes);
}

function encodeBlob(type: 'OSMHeader' | 'OSMData', content: Uint8Array): Buffer {
  const blob = new Pbf();
  blob.writeVarintField(2, content.length);
  blob.writeBytesField(3, deflateSync(content, { level: constants.Z_BEST_SPEED }));
  const header = new Pbf();
  header.writeStringField(1, type);
  header.writeVarintField(3, blob.pos);
  const headerLength = Buffer.alloc(4);
  headerLength.writeUInt32BE(header.pos);
  return Buffer.concat([headerLength, header.finish(), blob.finish()]);
}

/** The first bytes of a PBF file. */
export function encodeOsmHeader(): Buffer {
  const header = new Pbf();
  header.writeStringField(4, 'OsmSchema-V0.6');
  header.writeStringField(4, 'DenseNodes');
  return encodeBlob('OSMHeader', header.finish());
}

/** One data block of a PBF file. */
export function encodeOsmBlock(elements: OsmElement[]): Buffer {
  const block = new Pbf();
  const strings: StringTable = new Map([['', 0]]);
  const nodes = elements.filter((element) => element.type === 'node');
  const ways = elements.filter((element) => element.type === 'way');
  const relations = elements.filter((element) => element.type === 'relation');

  function writeGroup<Item>(
    fieldNumber: number,
    items: Item[],
    writeItem: (pbf: Pbf, strings: StringTable, item: Item) => void,
  ): void {
    writeMessage(block, 2, () => {
      for (const item of items) {
        writeMessage(block, fieldNumber, () => writeItem(block, strings, item));
      }
    });
  }

  writeGroup(2, nodes.length > 0 ? [nodes] : [], writeDenseNodes);
  writeGroup(3, ways, writeElement);
  writeGroup(4, relations, writeElement);
  writeMessage(block, 1, () => strings.forEach((_index, text) => block.writeStringField(1, text)));
  return encodeBlob('OSMData', block.finish());
}
