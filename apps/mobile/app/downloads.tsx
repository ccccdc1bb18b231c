export { DownloadsScreen as default } from '../src/features/tenders';
