import { sortNewestFirst, type Article, type ArticleSection } from '@raseef/shared';
import { useMemo } from 'react';
import { useBundle } from '../../../stores/hooks';

/** The articles of one section, newest first. */
export function useArticles(section: ArticleSection): Article[] {
  const { articles } = useBundle();
  return useMemo(
    () => sortNewestFirst(articles.filter((article) => article.section === section)),
    [articles, section],
  );
}
