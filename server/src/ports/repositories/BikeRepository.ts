export interface BikeRepository {}
