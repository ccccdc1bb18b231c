export { TenderScreen as default } from '../../src/features/tenders';
