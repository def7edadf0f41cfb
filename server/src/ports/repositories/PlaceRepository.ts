import type { Coordinate } from '@ghatline/domain/common/geo';
import type { Bounds } from '@ghatline/domain/maps/bounds';
import type { PlaceKind } from '@ghatline/domain/maps/placeSchemas';

interface PlaceFields extends Coordinate {
  name: string;
  kind: PlaceKind;
  /** 0 when it is unknown, or the place is not a town. */
  population: number;
  /** The neighbourhood or town that contains the place: "Koramangala, Bengaluru". */
  locality: string | null;
  district: string | null;
  state: string | null;
}

/** A place as the map files hold it. */
export interface PlaceRecord extends PlaceFields {
  /** Old names, other spellings and names in Indian scripts. */
  alternateNames: string[];
  /** A well-known ride destination or meeting point, which ranks above its size. */
  isDestination: boolean;
}

export interface IndexedPlace extends PlaceFields {
  id: number;
  /** On the scale of log10(population): 2 for a café, 4 for a small town, 7 for Mumbai. */
  importance: number;
}

export interface SearchKeys {
  /** Lower-case ASCII letters and digits: "nandihills". */
  spellingKey: string;
  /** Equal for the usual romanisations of one name. */
  phoneticKey: string;
}

export interface PlaceKey extends SearchKeys {
  /** A `partial` key starts at a later word of the name. */
  nameType: 'primary' | 'alternate' | 'partial';
}

export interface PlaceCandidate extends IndexedPlace, PlaceKey {}

export interface PlaceFilter {
  origin?: Coordinate;
  kinds?: PlaceKind[];
  /** Skips the names that the keys only start. */
  excludePrefixes?: boolean;
}

/** Candidates are a bounded number of the most important matches and of the nearest to `origin`. */
export interface PlaceRepository {
  listPrefixCandidates(keys: SearchKeys, filter: PlaceFilter): Promise<PlaceCandidate[]>;
  /** Matches any of `spellingKeys` exactly, and bundled places by trigrams of `phoneticKey`. */
  listSimilarCandidates(
    spellingKeys: string[],
    phoneticKey: string,
    filter: PlaceFilter,
  ): Promise<PlaceCandidate[]>;
  /** For each coordinate, the nearest places of `kinds` and the nearest bundled towns. */
  listNearestPlaces(coordinates: Coordinate[], kinds: PlaceKind[]): Promise<IndexedPlace[][]>;
  /** Most important first. Bounds over a degree wide list only bundled towns and destinations. */
  listPlacesInBounds(query: {
    bounds: Bounds;
    kinds: PlaceKind[];
    limit: number;
  }): Promise<IndexedPlace[]>;
}
