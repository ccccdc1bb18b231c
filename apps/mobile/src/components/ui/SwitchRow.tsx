import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/theme';
import { radii } from '../../theme/tokens';
import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> {
  isOn: boolean;
  onChange: (isOn: boolean) => unknown;
}

/** The whole row is the switch, which gives one large target and one stop for screen readers. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      indicator={
        <View style={[styles.track, isOn && styles.trackOn]}>
          <View style={styles.thumb} />
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles((colours) => ({
  track: { width: 50, padding: 3, borderRadius: radii.pill, backgroundColor: colours.borderStrong },
  trackOn: { alignItems: 'flex-end', backgroundColor: colours.primary },
  thumb: { width: 24, height: 24, borderRadius: radii.pill, backgroundColor: colours.surface },
}));
