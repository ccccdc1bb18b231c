export { getThumbnailUrl } from './media-url';
