import type { ReactElement, Ref } from 'react';
import { ScrollView } from 'react-native';
import { spacing } from '../../theme/tokens';
import { ContentRefreshControl } from './ContentRefreshControl';
import { ScreenFrame, useContentPadding, type ScreenFrameProps } from './ScreenFrame';
import { ScrollArea } from './ScrollArea';

/** A scrolling screen with pull to refresh. */
export function Screen({
  children,
  scrollRef,
  ...frameProps
}: ScreenFrameProps & { scrollRef?: Ref<ScrollView> }): ReactElement {
  const contentPadding = useContentPadding(frameProps.isTab);
  return (
    <ScreenFrame {...frameProps}>
      <ScrollArea
        ref={scrollRef}
        refreshControl={<ContentRefreshControl />}
        contentContainerStyle={[contentPadding, { gap: spacing.gutter }]}
      >
        {children}
      </ScrollArea>
    </ScreenFrame>
  );
}
