import type { Place } from '@ghatline/domain/maps/placeSchemas';
import type { IndexedPlace } from '../../../ports/repositories/PlaceRepository';

/** Joins the names that are present, each once: "Kullu, Himachal Pradesh". */
export function joinNames(names: (string | null | undefined)[]): string {
  return [...new Set(names.filter(Boolean))].join(', ');
}

export function toPlaceOutput(place: IndexedPlace): Place {
  const { name, kind, locality, district, state, lat, lng } = place;
  const description = joinNames([locality ?? district, state]);
  return { label: name, description, kind, district, state, lat, lng };
}
