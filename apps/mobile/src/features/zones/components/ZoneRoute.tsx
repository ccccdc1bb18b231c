import type { Trip, TripEnd } from '@raseef/shared';
import BookmarkIcon from 'lucide-react-native/icons/bookmark';
import BookmarkCheckIcon from 'lucide-react-native/icons/bookmark-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useMetroText } from '../../../components/metro/messages';
import { useNetwork } from '../../../components/metro/use-network';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Column, Row } from '../../../components/ui/Layout';
import { useSaveReporter } from '../../../components/ui/Toast';
import { useAnnouncement } from '../../../components/ui/use-announcement';
import { useUnitText } from '../../../i18n/unit-messages';
import { useServices } from '../../../services/services';
import { useBundle, useRecords } from '../../../stores/hooks';
import { createThemedStyles } from '../../../theme/theme';
import { radii, spacing } from '../../../theme/tokens';
import { useZoneText } from '../messages';
import { getZoneSpans } from '../model/zone-spans';

export function ZoneRoute({
  trip,
  originId,
  destId,
}: Record<TripEnd, string> & { trip: Trip }): ReactElement {
  const t = useZoneText();
  const tMetro = useMetroText();
  const styles = useStyles();
  const { system } = useServices();
  const { getStationName, formatTripEnds } = useNetwork();
  const { items: history, save } = useRecords('zoneCalcs');
  const reportSave = useSaveReporter();
  const zoneCountText = useUnitText()('zones', { count: trip.zones });
  const isSaved = history.some((entry) => entry.originId === originId && entry.destId === destId);
  useAnnouncement(zoneCountText);

  function saveCalculation(): Promise<boolean> {
    return reportSave(
      save({
        id: system.createUuid(),
        originId,
        destId,
        zones: trip.zones,
        createdAt: new Date().toISOString(),
      }),
      t('savedToHistory'),
    );
  }

  return (
    <Card isRaised testID="zone-route">
      <AppText variant="hero">{zoneCountText}</AppText>
      <Column gap="xs">
        {getZoneSpans(useBundle(), trip).map(({ zone, firstStationId, lastStationId }, index) => (
          <Row key={index} accessible gap="md">
            <View style={[styles.rail, index % 2 === 1 && styles.alternateRail]} />
            <View style={styles.span}>
              <AppText variant="label">{tMetro('zoneNumber', { zone })}</AppText>
              <AppText variant="caption" colour="textMuted">
                {firstStationId === lastStationId
                  ? getStationName(firstStationId)
                  : formatTripEnds({ originId: firstStationId, destId: lastStationId })}
              </AppText>
            </View>
          </Row>
        ))}
      </Column>
      <Button
        variant="secondary"
        icon={isSaved ? BookmarkCheckIcon : BookmarkIcon}
        label={t(isSaved ? 'savedToHistory' : 'saveToHistory')}
        disabled={isSaved}
        onPress={saveCalculation}
      />
    </Card>
  );
}

const useStyles = createThemedStyles((colours) => ({
  rail: {
    alignSelf: 'stretch',
    width: 12,
    borderRadius: radii.pill,
    backgroundColor: colours.primary,
  },
  alternateRail: { backgroundColor: colours.accent },
  span: { flex: 1, paddingVertical: spacing.xs },
}));
