export { ArticleScreen as default } from '../../src/features/articles';
