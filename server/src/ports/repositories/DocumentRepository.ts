export interface DocumentRepository {}
