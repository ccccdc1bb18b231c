import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, useColorScheme, useWindowDimensions } from 'react-native';
import { usePreference } from '../stores/hooks';
import { ThemeContext, type Theme } from '../theme/theme';
import { COLOURS } from '../theme/tokens';

const LARGE_TEXT_SCALE = 1.5;

function useIsMotionReduced(): boolean {
  const [isMotionReduced, setIsMotionReduced] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsMotionReduced,
    );
    return () => subscription.remove();
  }, []);
  return isMotionReduced;
}

export function AppThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const preference = usePreference('theme');
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? systemScheme : preference;
  const { fontScale: systemFontScale } = useWindowDimensions();
  const textScale = Math.max(usePreference('textScale'), systemFontScale);
  const isMotionReduced = useIsMotionReduced();

  const theme = useMemo(
    (): Theme => ({
      scheme,
      colours: COLOURS[scheme],
      textScale,
      systemFontScale,
      isLargeText: textScale >= LARGE_TEXT_SCALE,
      isMotionReduced,
    }),
    [scheme, textScale, systemFontScale, isMotionReduced],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
