export interface AuditLogRepository {}
