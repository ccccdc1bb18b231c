import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { Deferred } from '../../../components/ui/Deferred';
import { LanguageToggle } from '../../../components/ui/LanguageToggle';
import { Logo } from '../../../components/ui/Logo';
import { Screen } from '../../../components/ui/Screen';
import { useCommonText } from '../../../i18n/common-messages';
import { HomeNotices } from '../../notices';
import { ResumeRideRow } from '../../ride';
import { SavedTripShortcuts } from '../../saved-trips';
import { FavouriteStations } from '../../station';
import { HomePlannerCard } from '../../trip';
import { StaleContentWarning, UnreadRecordsWarning } from '../components/HomeWarnings';
import { SectionTiles } from '../components/SectionTiles';
import { useHomeText } from '../messages';

export const HomeScreen = memo(function HomeScreen(): ReactElement {
  const t = useHomeText();
  const tCommon = useCommonText();
  return (
    <Screen isTab title={tCommon('appName')} logo={<Logo size={40} />} actions={<LanguageToggle />}>
      <View>
        <AppText variant="hero">{t('hero')}</AppText>
        <AppText colour="textMuted">{t('tagline')}</AppText>
      </View>
      <StaleContentWarning />
      <UnreadRecordsWarning />
      <ResumeRideRow />
      <HomePlannerCard />
      <HomeNotices />
      <SavedTripShortcuts />
      <FavouriteStations />
      <Deferred>
        <SectionTiles />
      </Deferred>
    </Screen>
  );
});
