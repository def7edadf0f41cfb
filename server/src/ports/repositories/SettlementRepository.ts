export interface SettlementRepository {}
