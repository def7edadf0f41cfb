export interface PlaceRepository {}
