export { eslintConfig as default } from '@raseef/config/eslint';
