import { useIsFocused } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { Deferred } from '../components/ui/Deferred';
import { RideGuide } from '../features/ride';
import { LocaleContext, useLocale } from '../i18n/locale';
import { useStores } from '../stores/hooks';
import { ThemeContext, useTheme } from '../theme/theme';
import { TabBar } from './TabBar';

/** A hidden tab follows a change of language or theme in the background, so the visible one answers first. */
function TabScope({ children }: { children: ReactNode }): ReactElement {
  const isFocused = useIsFocused();
  const locale = useLocale();
  const theme = useTheme();
  const deferredLocale = useDeferredValue(locale);
  const deferredTheme = useDeferredValue(theme);
  return (
    <ThemeContext value={isFocused ? theme : deferredTheme}>
      <LocaleContext value={isFocused ? locale : deferredLocale}>{children}</LocaleContext>
    </ThemeContext>
  );
}

export function TabsLayout(): ReactElement {
  // Once the rider has picked a station, My trip mounts in the background and Plan finds it ready.
  const isPlanning = useDeferredValue(
    useStore(useStores().tripForm, ({ originId, destId }) => (originId ?? destId) !== undefined),
  );
  return (
    <>
      <Tabs
        screenOptions={({ route }) => ({
          headerShown: false,
          lazy: !(isPlanning && route.name === 'trip'),
        })}
        screenLayout={({ children }) => <TabScope>{children}</TabScope>}
        tabBar={(props) => <TabBar {...props} />}
      />
      <Deferred>
        <RideGuide />
      </Deferred>
    </>
  );
}
