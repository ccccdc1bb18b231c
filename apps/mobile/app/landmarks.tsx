export { LandmarksScreen as default } from '../src/features/landmarks';
