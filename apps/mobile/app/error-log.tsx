export { ErrorLogScreen as default } from '../src/features/settings';
