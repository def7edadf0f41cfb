export interface TrackingRepository {}
