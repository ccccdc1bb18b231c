import { Children, Fragment, isValidElement, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { createThemedStyles } from '../../theme/theme';
import { radii, spacing } from '../../theme/tokens';

interface CardProps extends ViewProps {
  /** The one dominant card of a screen. */
  isRaised?: boolean;
  /** No padding, for rows and pictures that reach the edge. */
  isFlush?: boolean;
}

export function Card({
  isRaised = false,
  isFlush = false,
  style,
  ...viewProps
}: CardProps): ReactElement {
  const styles = useCardStyles();
  return (
    <View
      {...viewProps}
      style={[
        styles.card,
        isFlush ? styles.flush : styles.padded,
        isRaised && styles.raised,
        style,
      ]}
    />
  );
}

export function Divider(): ReactElement {
  return <View style={useCardStyles().divider} />;
}

/** A card of rows with a divider between each two. */
export function RowGroup({ children, ...viewProps }: ViewProps): ReactElement {
  return (
    <Card isFlush {...viewProps}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

export const useCardStyles = createThemedStyles((colours) => ({
  card: {
    backgroundColor: colours.surface,
    borderColor: colours.border,
    borderWidth: 1,
    borderRadius: radii.xl,
  },
  padded: { padding: spacing.lg, gap: spacing.md },
  flush: { overflow: 'hidden' },
  raised: { borderRadius: radii.xxl, boxShadow: colours.shadow },
  divider: { height: 1, backgroundColor: colours.border },
}));
