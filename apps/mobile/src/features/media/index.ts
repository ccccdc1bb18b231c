export { MediaScreen } from './screen/MediaScreen';
export { VideoScreen } from './screen/VideoScreen';
