import type { OsmTags } from './OsmCollector';

export const ELEMENT_TYPES = ['node', 'way', 'relation'] as const;

interface BaseElement {
  id: number;
  tags?: OsmTags;
}

export interface NodeElement extends BaseElement {
  type: 'node';
  lat: number;
  lon: number;
}

export interface WayElement extends BaseElement {
  type: 'way';
  refs: number[];
}

export interface RelationElement extends BaseElement {
  type: 'relation';
  members: { type: (typeof ELEMENT_TYPES)[number]; ref: number; role: string }[];
}

/** An element as a PBF file stores it. */
export type OsmElement = NodeElement | WayElement | RelationElement;

/** OSM stores a coordinate as a whole number of these units. */
export const UNITS_PER_DEGREE = 1e7;
