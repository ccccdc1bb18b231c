export { TendersScreen as default } from '../../src/features/tenders';
