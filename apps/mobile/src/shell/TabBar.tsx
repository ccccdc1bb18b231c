import { LinearGradient } from 'expo-linear-gradient';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import HouseIcon from 'lucide-react-native/icons/house';
import MapIcon from 'lucide-react-native/icons/map';
import RouteIcon from 'lucide-react-native/icons/route';
import SettingsIcon from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../components/ui/AppText';
import { Icon } from '../components/ui/Icon';
import { Touchable } from '../components/ui/Touchable';
import { useSectionText } from '../i18n/section-messages';
import { createThemedStyles, useTheme } from '../theme/theme';
import { radii, TAB_BAR } from '../theme/tokens';
import { useShellText } from './messages';

const TABS = [
  { routeName: 'index', section: 'home', icon: HouseIcon },
  { routeName: 'trip', section: 'trip', icon: RouteIcon },
  { routeName: 'map', section: 'map', icon: MapIcon },
  { routeName: 'settings', section: 'settings', icon: SettingsIcon },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const t = useShellText();
  const tSection = useSectionText();
  const styles = useStyles();
  const { canvas } = useTheme().colours;
  return (
    <LinearGradient
      colors={[`${canvas}00`, canvas]}
      locations={[0, 0.6]}
      style={[styles.backdrop, { paddingBottom: insets.bottom + TAB_BAR.bottomMargin }]}
    >
      <View role="tablist" aria-label={t('mainNavigation')} style={styles.bar}>
        {TABS.map(({ routeName, section, icon }) => {
          const isSelected = state.routes[state.index]?.name === routeName;
          const colour = isSelected ? 'primary' : 'textMuted';
          const params = state.routes.find((route) => route.name === routeName)?.params;
          return (
            <Touchable
              key={routeName}
              role="tab"
              aria-selected={isSelected}
              onPress={() => navigation.navigate(routeName, params)}
              style={[styles.tab, isSelected && styles.selectedTab]}
            >
              <Icon icon={icon} size={22} colour={colour} />
              <AppText
                variant="captionStrong"
                colour={colour}
                align="center"
                maxScale={1.15}
                numberOfLines={1}
              >
                {tSection(section)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </LinearGradient>
  );
}

const useStyles = createThemedStyles((colours) => ({
  backdrop: {
    position: 'absolute',
    start: 0,
    end: 0,
    bottom: 0,
    paddingHorizontal: TAB_BAR.sideMargin,
  },
  bar: {
    height: TAB_BAR.height,
    flexDirection: 'row',
    padding: 5,
    borderRadius: radii.xxl,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.surface,
    boxShadow: colours.shadow,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: 2,
    borderRadius: radii.xl,
  },
  selectedTab: { backgroundColor: colours.primaryTint },
}));
