import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/theme';
import { radii } from '../../theme/tokens';

export function ProgressBar({ label, percent }: { label: string; percent: number }): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colours) => ({
  track: {
    height: 10,
    borderRadius: radii.pill,
    backgroundColor: colours.border,
    overflow: 'hidden',
  },
  fill: { flex: 1, borderRadius: radii.pill, backgroundColor: colours.primary },
}));
