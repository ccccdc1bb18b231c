import { parseStartInstant } from '@raseef/shared';
import type { ReactElement } from 'react';
import { MarkdownBody } from '../../../components/content/MarkdownBody';
import { imageStyles, RemoteImage } from '../../../components/content/RemoteImage';
import { AppText } from '../../../components/ui/AppText';
import { Column } from '../../../components/ui/Layout';
import { NotFoundScreen } from '../../../components/ui/NotFoundScreen';
import { Screen } from '../../../components/ui/Screen';
import { useFormatters } from '../../../i18n/format';
import { useSectionText } from '../../../i18n/section-messages';
import { useRouteParam } from '../../../navigation/navigation';
import { useBundle } from '../../../stores/hooks';
import { AdviceList } from '../components/AdviceList';
import { useArticleText } from '../messages';
import { ARTICLE_SECTION_APPEARANCE } from '../model/sections';

export function ArticleScreen(): ReactElement {
  const t = useArticleText();
  const tSection = useSectionText();
  const { localize, formatDate } = useFormatters();
  const articleId = useRouteParam('id');
  const article = useBundle().articles.find(({ id }) => id === articleId);
  if (!article) return <NotFoundScreen title={t('notFound')} />;

  const [coverImage, ...otherImages] = article.imageUrls.map((url, index) => (
    <RemoteImage
      key={index}
      url={url}
      description={localize(article, 'imageDescriptions')?.[index]}
      keepsAspectRatio
      style={imageStyles.figure}
    />
  ));
  return (
    <Screen title={tSection(ARTICLE_SECTION_APPEARANCE[article.section].titleKey)}>
      {coverImage}
      <Column gap="xs">
        <AppText variant="title" align="natural" headingLevel={2}>
          {localize(article, 'title')}
        </AppText>
        <AppText variant="caption" colour="textMuted">
          {formatDate(parseStartInstant(article.date))}
        </AppText>
        <MarkdownBody markdown={localize(article, 'body')} />
      </Column>
      <AdviceList article={article} kind="dos" />
      <AdviceList article={article} kind="donts" />
      {otherImages}
    </Screen>
  );
}
