export { AccessibilityScreen as default } from '../src/features/articles';
