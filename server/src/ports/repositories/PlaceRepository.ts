import type { Coordinate } from '@ghatline/domain/common/geo';
import type { PlaceKind } from '@ghatline/domain/maps/placeSchemas';

export interface PlaceRecord extends Coordinate {
  name: string;
  /** Old names, other spellings and names in Indian scripts. */
  alternateNames: string[];
  kind: PlaceKind;
  /** 0 when it is unknown, or the place is not a settlement. */
  population: number;
  /** The neighbourhood or city that contains the place. */
  locality: string | null;
  district: string | null;
  state: string | null;
}

export interface PlaceRepository {}
