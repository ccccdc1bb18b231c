export { FinesScreen as default } from '../src/features/fines';
