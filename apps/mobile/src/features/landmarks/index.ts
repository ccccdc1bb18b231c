export { LandmarksScreen } from './screen/LandmarksScreen';
