export { MediaScreen as default } from '../src/features/media';
