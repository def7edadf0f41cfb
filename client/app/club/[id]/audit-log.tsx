export { AuditLogScreen as default } from '../../../src/features/clubs/screens/AuditLogScreen';
