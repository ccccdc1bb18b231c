import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../components/ui/AppText';
import { Canvas } from '../components/ui/Canvas';
import { DirectionScope } from '../components/ui/DirectionScope';
import { layoutStyles, Row } from '../components/ui/Layout';
import { Logo } from '../components/ui/Logo';
import { useContentPadding } from '../components/ui/ScreenFrame';
import { ScrollArea } from '../components/ui/ScrollArea';
import { useCommonText } from '../i18n/common-messages';
import { spacing } from '../theme/tokens';

/** A centred, scrolling screen that needs neither the navigator nor a bundle. */
export function MessageScreen({ children }: { children: ReactNode }): ReactElement {
  const t = useCommonText();
  return (
    <DirectionScope role="main" style={layoutStyles.fill}>
      <Canvas>
        <ScrollArea contentContainerStyle={[useContentPadding(true), styles.content]}>
          <Row gap="md" style={styles.brand}>
            <Logo size={48} />
            <AppText variant="hero" headingLevel={1} maxScale={1.4}>
              {t('appName')}
            </AppText>
          </Row>
          {children}
        </ScrollArea>
      </Canvas>
    </DirectionScope>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg, paddingTop: spacing.xxl },
  brand: { justifyContent: 'center' },
});
