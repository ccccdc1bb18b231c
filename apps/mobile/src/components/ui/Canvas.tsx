import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../theme/theme';
import { layoutStyles } from './Layout';

/** The mint background of every screen. */
export function Canvas({ children }: { children: ReactNode }): ReactElement {
  const { colours } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <LinearGradient
      colors={[colours.canvasTop, colours.canvas]}
      locations={[0, 0.5]}
      style={[layoutStyles.fill, { paddingTop: insets.top }]}
    >
      {children}
    </LinearGradient>
  );
}
