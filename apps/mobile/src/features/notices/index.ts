export { HomeNotices } from './components/HomeNotices';
export { ServiceStatusRow } from './components/ServiceStatusRow';
export { NoticesScreen } from './screen/NoticesScreen';
