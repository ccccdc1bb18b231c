export { ArticleCard } from './components/ArticleCard';
export { useArticles } from './hooks/use-articles';
export { AccessibilityScreen } from './screen/AccessibilityScreen';
export { InfoScreen, ProjectsScreen, SafetyScreen } from './screen/ArticleListScreens';
export { ArticleScreen } from './screen/ArticleScreen';
