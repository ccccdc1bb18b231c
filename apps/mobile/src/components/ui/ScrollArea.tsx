import type { ComponentProps, ReactElement, Ref } from 'react';
import { Platform, ScrollView } from 'react-native';

/** A browser scrolls by keyboard only what can take focus. On a phone that would add a stop for screen readers. */
export const SCROLL_PROPS = {
  keyboardShouldPersistTaps: 'handled',
  tabIndex: Platform.OS === 'web' ? 0 : undefined,
} as const;

export function ScrollArea(
  props: ComponentProps<typeof ScrollView> & { ref?: Ref<ScrollView> },
): ReactElement {
  return <ScrollView {...SCROLL_PROPS} {...props} />;
}
