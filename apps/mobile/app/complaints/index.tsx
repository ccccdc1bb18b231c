export { ComplaintsScreen as default } from '../../src/features/complaints';
