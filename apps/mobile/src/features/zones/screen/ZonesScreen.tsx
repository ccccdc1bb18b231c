import LayersIcon from 'lucide-react-native/icons/layers';
import { useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { TripEndsFields, type TripEnds } from '../../../components/metro/TripEndsFields';
import { useNetwork } from '../../../components/metro/use-network';
import { Callout } from '../../../components/ui/Callout';
import { Card } from '../../../components/ui/Card';
import { Screen } from '../../../components/ui/Screen';
import { useRouteParam } from '../../../navigation/navigation';
import type { ZoneCalc } from '../../../stores/records';
import { spacing } from '../../../theme/tokens';
import { ZoneHistory } from '../components/ZoneHistory';
import { ZoneResult } from '../components/ZoneResult';
import { useZoneText } from '../messages';

export function ZonesScreen(): ReactElement {
  const t = useZoneText();
  const { findStation } = useNetwork();
  const [ends, setEnds] = useState<TripEnds>({
    originId: useRouteParam('from'),
    destId: useRouteParam('to'),
  });
  const scrollRef = useRef<ScrollView>(null);
  const origin = findStation(ends.originId);
  const destination = findStation(ends.destId);

  function reopenCalculation({ originId, destId }: ZoneCalc): void {
    setEnds({ originId, destId });
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  return (
    <Screen title={t('title')} scrollRef={scrollRef}>
      <Card style={styles.form}>
        <TripEndsFields ends={ends} onChange={setEnds} />
      </Card>
      {origin && destination ? (
        <ZoneResult originId={origin.id} destId={destination.id} />
      ) : (
        <Callout icon={LayersIcon} title={t('prompt')} />
      )}
      <ZoneHistory onReopen={reopenCalculation} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { paddingVertical: spacing.xs },
});
