import { useFonts } from 'expo-font';
import { LocaleProvider, Stack } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { FailedLinkSheet } from '../components/content/FailedLinkSheet';
import { DirectionScope } from '../components/ui/DirectionScope';
import { layoutStyles } from '../components/ui/Layout';
import { ToastHost } from '../components/ui/Toast';
import { useLocale } from '../i18n/locale';
import { useContent, useStores } from '../stores/hooks';
import { FONT_ASSETS } from '../theme/fonts';
import { useTheme } from '../theme/theme';
import { CrashScreen } from './CrashScreen';
import { FirstLaunchScreen } from './FirstLaunchScreen';

export function RootLayout(): ReactElement | null {
  const { colours, scheme, isMotionReduced } = useTheme();
  const { direction } = useLocale();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const hasReadStorage = useStore(useStores().launch, (state) => state.hasReadStorage);
  const hasBundle = useContent((state) => state.bundle !== undefined);
  const isReady = hasReadStorage && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <LocaleProvider direction={direction}>
      <DirectionScope style={[layoutStyles.fill, { backgroundColor: colours.canvas }]}>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        {hasBundle ? (
          <Stack
            unstable_screenErrorBoundary={CrashScreen}
            screenOptions={{
              headerShown: false,
              animation: isMotionReduced ? 'none' : 'default',
              contentStyle: { backgroundColor: colours.canvas },
            }}
          />
        ) : (
          <FirstLaunchScreen />
        )}
        <FailedLinkSheet />
        <ToastHost />
      </DirectionScope>
    </LocaleProvider>
  );
}
