export { VideoScreen as default } from '../../src/features/media';
