export { AuditPage as default } from '../../../src/features/audit/AuditPage';
