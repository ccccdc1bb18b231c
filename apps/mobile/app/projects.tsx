export { ProjectsScreen as default } from '../src/features/articles';
