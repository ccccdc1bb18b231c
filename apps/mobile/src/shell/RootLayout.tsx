import { LocaleProvider, Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { FailedLinkSheet } from '../components/content/FailedLinkSheet';
import { Deferred } from '../components/ui/Deferred';
import { DirectionScope } from '../components/ui/DirectionScope';
import { layoutStyles } from '../components/ui/Layout';
import { ToastHost } from '../components/ui/Toast';
import { useLocale } from '../i18n/locale';
import { useContent } from '../stores/hooks';
import { useTheme } from '../theme/theme';
import { CrashScreen } from './CrashScreen';
import { FirstLaunchScreen } from './FirstLaunchScreen';

export function RootLayout(): ReactElement {
  const { colours, scheme, isMotionReduced } = useTheme();
  const { direction } = useLocale();
  const hasBundle = useContent((state) => state.bundle !== undefined);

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
        <Deferred>
          <FailedLinkSheet />
          <ToastHost />
        </Deferred>
      </DirectionScope>
    </LocaleProvider>
  );
}
