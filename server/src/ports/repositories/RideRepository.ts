export interface RideRepository {}
