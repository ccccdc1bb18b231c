import { useLayoutEffect, useRef, type ReactElement, type Ref } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '../../theme/tokens';

interface ListCellProps extends Pick<ViewProps, 'onLayout' | 'style' | 'children'> {
  ref?: Ref<View>;
}

/**
 * A cell that ignores a layout event meant for an item it no longer shows. FlashList throws on one
 * that arrives after the list has shrunk, as it does when a rider types quickly.
 */
export function ListCell({ ref, onLayout, style, children }: ListCellProps): ReactElement {
  const onLayoutRef = useRef(onLayout);
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = undefined;
    };
  }, [onLayout]);

  return (
    <View ref={ref} style={[style, styles.cell]} onLayout={(event) => onLayoutRef.current?.(event)}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { paddingBottom: spacing.sm },
});
