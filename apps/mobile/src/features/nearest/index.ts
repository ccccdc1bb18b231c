export { NearestScreen } from './screen/NearestScreen';
