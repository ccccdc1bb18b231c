import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '../../theme/tokens';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof spacing;
}

export function Column({ gap = 'md', style, ...viewProps }: LayoutProps): ReactElement {
  return <View {...viewProps} style={[gapStyles[gap], style]} />;
}

export function Row({
  gap = 'sm',
  wraps = false,
  style,
  ...viewProps
}: LayoutProps & { wraps?: boolean }): ReactElement {
  return (
    <View
      {...viewProps}
      style={[layoutStyles.row, wraps && layoutStyles.wrap, gapStyles[gap], style]}
    />
  );
}

const gapStyles = StyleSheet.create(
  Object.fromEntries(Object.entries(spacing).map(([name, gap]) => [name, { gap }])),
);

export const layoutStyles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  alignTop: { alignItems: 'flex-start' },
  spread: { justifyContent: 'space-between' },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
});
