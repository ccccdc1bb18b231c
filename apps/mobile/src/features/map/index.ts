export { MapScreen } from './screen/MapScreen';
