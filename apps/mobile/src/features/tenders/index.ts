export { DownloadsScreen } from './screen/DownloadsScreen';
export { TenderScreen } from './screen/TenderScreen';
export { TendersScreen } from './screen/TendersScreen';
