export { PortalScreen as default } from '../../src/features/complaints';
