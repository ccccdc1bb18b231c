import { LinearGradient } from 'expo-linear-gradient';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import HouseIcon from 'lucide-react-native/icons/house';
import MapIcon from 'lucide-react-native/icons/map';
import RouteIcon from 'lucide-react-native/icons/route';
import SettingsIcon from 'lucide-react-native/icons/settings';
import { memo, type ReactElement } from 'react';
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
  const styles = useStyles();
  const { canvas } = useTheme().colours;
  return (
    <LinearGradient
      colors={[`${canvas}00`, canvas]}
      locations={[0, 0.6]}
      style={[styles.backdrop, { paddingBottom: insets.bottom + TAB_BAR.bottomMargin }]}
    >
      <View role="tablist" aria-label={t('mainNavigation')} style={styles.bar}>
        {TABS.map((tab) => (
          <TabButton
            key={tab.routeName}
            tab={tab}
            isSelected={state.routes[state.index]?.name === tab.routeName}
            navigation={navigation}
          />
        ))}
      </View>
    </LinearGradient>
  );
}

interface TabButtonProps extends Pick<BottomTabBarProps, 'navigation'> {
  tab: (typeof TABS)[number];
  isSelected: boolean;
}

const TabButton = memo(function TabButton({
  tab,
  isSelected,
  navigation,
}: TabButtonProps): ReactElement {
  const tSection = useSectionText();
  const styles = useStyles();
  const colour = isSelected ? 'primary' : 'textMuted';

  function selectTab(): void {
    const route = navigation.getState().routes.find(({ name }) => name === tab.routeName);
    navigation.navigate(tab.routeName, route?.params);
  }

  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      onPress={selectTab}
      style={[styles.tab, isSelected && styles.selectedTab]}
    >
      <Icon isFixedSize icon={tab.icon} size={22} colour={colour} />
      <AppText
        variant="captionStrong"
        colour={colour}
        align="center"
        maxScale={1.15}
        numberOfLines={1}
      >
        {tSection(tab.section)}
      </AppText>
    </Touchable>
  );
});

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
