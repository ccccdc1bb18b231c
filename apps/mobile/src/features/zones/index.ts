export { ZonesScreen } from './screen/ZonesScreen';
