import type { Coordinate } from '@ghatline/domain/common/geo';

export type OsmTags = Record<string, string | undefined>;

export interface OsmNode extends Coordinate {
  id: number;
  tags: OsmTags;
}

export interface OsmWay {
  id: number;
  tags: OsmTags;
  /** At least two points. Nodes that the file lacks are left out. */
  coordinates: Coordinate[];
}

/** Derives one part of a dataset from the tagged elements of an OSM file, read in a single pass. */
export interface OsmCollector {
  addNode?(node: OsmNode): void;
  addWay?(way: OsmWay): void;
  /** Completes the collector's files, and returns a summary such as "12,034 places". */
  finish(): Promise<string>;
}
