import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/theme';
import { TONES, type Tone } from '../../theme/tokens';
import { Icon } from './Icon';

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
}

export const IconTile = memo(function IconTile({
  icon,
  tone = 'primary',
  size = 42,
  isRound = false,
}: IconTileProps): ReactElement {
  const { colours } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size / (isRound ? 2 : 3),
          backgroundColor: colours[background],
        },
      ]}
    >
      <Icon isFixedSize icon={icon} size={Math.round(size * 0.48)} colour={foreground} />
    </View>
  );
});

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
