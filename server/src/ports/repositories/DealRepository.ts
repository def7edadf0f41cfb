export interface DealRepository {}
