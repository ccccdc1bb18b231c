export { NearestScreen as default } from '../src/features/nearest';
