import { isAllowedLink } from '@raseef/shared';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { Text, View } from 'react-native';
import Markdown, { type ASTNode, type RenderRules } from 'react-native-markdown-display';
import { getTextDirection } from '../../i18n/direction';
import { createThemedStyles } from '../../theme/theme';
import { FONT_FAMILIES, radii, spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { DirectionScope } from '../ui/DirectionScope';
import { layoutStyles, Row } from '../ui/Layout';
import { imageStyles, RemoteImage } from './RemoteImage';
import { useHandoff } from './use-handoff';

function isHeading(node: ASTNode): boolean {
  return node.type.startsWith('heading');
}

function MarkdownLink({ url, children }: { url: string; children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { openLink } = useHandoff();
  if (!isAllowedLink(url)) return <Text>{children}</Text>;
  return (
    <Text role="link" onPress={() => void openLink(url)} style={styles.anchor}>
      {children}
    </Text>
  );
}

const RULES: RenderRules = {
  textgroup: (node, children, parents) =>
    parents.some(isHeading) ? (
      <AppText key={node.key} variant="card" headingLevel={2} style={layoutStyles.shrink}>
        {children}
      </AppText>
    ) : (
      <AppText key={node.key} style={layoutStyles.shrink}>
        {children}
      </AppText>
    ),
  text: (node) => node.content,
  link: (node, children) => (
    <MarkdownLink key={node.key} url={String(node.attributes.href)}>
      {children}
    </MarkdownLink>
  ),
  // The default rule would open the link around an image without checking its scheme.
  blocklink: (node, children) => <Fragment key={node.key}>{children}</Fragment>,
  image: (node) => (
    <RemoteImage
      key={node.key}
      url={String(node.attributes.src)}
      description={node.content || undefined}
      keepsAspectRatio
      style={imageStyles.figure}
    />
  ),
  list_item: (node, children, [list]) => (
    <Row key={node.key} style={layoutStyles.alignTop}>
      <AppText colour="primary">
        {list?.type === 'ordered_list'
          ? `${Number(list.attributes.start ?? 1) + node.index}.`
          : '•'}
      </AppText>
      <View style={layoutStyles.fill}>{children}</View>
    </Row>
  ),
};

/** Markdown from the bundle, laid out in its own direction. Raw HTML stays text. */
export function MarkdownBody({ markdown }: { markdown: string }): ReactElement {
  return (
    <DirectionScope direction={getTextDirection(markdown.replace(/\]\([^)]*\)/g, ''))}>
      <Markdown rules={RULES} style={useStyles()}>
        {markdown}
      </Markdown>
    </DirectionScope>
  );
}

const useStyles = createThemedStyles((colours) => {
  const code = { color: colours.text, backgroundColor: colours.surfaceMuted, borderWidth: 0 };
  const heading = { marginTop: spacing.md };
  return {
    anchor: { color: colours.primary, textDecorationLine: 'underline' },
    paragraph: { marginTop: 6, marginBottom: 6 },
    heading1: heading,
    heading2: heading,
    heading3: heading,
    strong: { fontFamily: FONT_FAMILIES.semiBold, fontWeight: 'normal' },
    bullet_list: { gap: spacing.xs, marginVertical: 6 },
    ordered_list: { gap: spacing.xs, marginVertical: 6 },
    blockquote: {
      backgroundColor: colours.surfaceMuted,
      borderLeftWidth: 0,
      marginLeft: 0,
      borderRadius: radii.sm,
      paddingHorizontal: spacing.md,
    },
    hr: { backgroundColor: colours.border },
    table: { borderColor: colours.border },
    tr: { borderColor: colours.border },
    code_inline: { ...code, padding: 0 },
    code_block: code,
    fence: code,
  };
});
