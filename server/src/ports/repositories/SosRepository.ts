export interface SosRepository {}
