import { parseStartInstant, type Article } from '@raseef/shared';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RemoteImage } from '../../../components/content/RemoteImage';
import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { Touchable } from '../../../components/ui/Touchable';
import { useFormatters } from '../../../i18n/format';
import { spacing } from '../../../theme/tokens';
import { ARTICLE_SECTION_APPEARANCE } from '../model/sections';

export function ArticleCard({ article }: { article: Article }): ReactElement {
  const { localize, formatDate } = useFormatters();
  const [imageUrl] = article.imageUrls;
  const title = localize(article, 'title');
  const date = formatDate(parseStartInstant(article.date));
  const openArticle = (): void =>
    router.push({ pathname: '/article/[id]', params: { id: article.id } });

  return (
    <Card isFlush testID="article">
      {imageUrl === undefined ? (
        <ListRow
          icon={ARTICLE_SECTION_APPEARANCE[article.section].icon}
          title={title}
          subtitle={date}
          onPress={openArticle}
        />
      ) : (
        <Touchable onPress={openArticle}>
          <RemoteImage isThumbnail url={imageUrl} style={styles.image} />
          <View style={styles.caption}>
            <AppText variant="card" align="natural">
              {title}
            </AppText>
            <AppText variant="caption" colour="textMuted">
              {date}
            </AppText>
          </View>
        </Touchable>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  image: { aspectRatio: 2 },
  caption: { padding: spacing.lg, paddingTop: spacing.md },
});
