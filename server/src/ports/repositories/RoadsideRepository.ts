export interface RoadsideRepository {}
