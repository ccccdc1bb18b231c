import type { ArticleSection } from '@raseef/shared';
import type { ReactElement } from 'react';
import { NothingPublished } from '../../../components/ui/EmptyState';
import { ItemList } from '../../../components/ui/ItemList';
import { ScreenFrame } from '../../../components/ui/ScreenFrame';
import { useSectionText } from '../../../i18n/section-messages';
import { ArticleCard } from '../components/ArticleCard';
import { useArticles } from '../hooks/use-articles';
import { ARTICLE_SECTION_APPEARANCE } from '../model/sections';

function ArticleListScreen({ section }: { section: ArticleSection }): ReactElement {
  const tSection = useSectionText();
  const { titleKey, icon } = ARTICLE_SECTION_APPEARANCE[section];
  return (
    <ScreenFrame title={tSection(titleKey)}>
      <ItemList
        items={useArticles(section)}
        getKey={(article) => article.id}
        renderItem={(article) => <ArticleCard article={article} />}
        empty={<NothingPublished icon={icon} />}
      />
    </ScreenFrame>
  );
}

export function InfoScreen(): ReactElement {
  return <ArticleListScreen section="info" />;
}

export function SafetyScreen(): ReactElement {
  return <ArticleListScreen section="safety" />;
}

export function ProjectsScreen(): ReactElement {
  return <ArticleListScreen section="project" />;
}
