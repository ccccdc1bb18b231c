export { FinesScreen } from './screen/FinesScreen';
