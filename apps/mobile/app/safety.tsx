export { SafetyScreen as default } from '../src/features/articles';
