export { InfoScreen as default } from '../src/features/articles';
