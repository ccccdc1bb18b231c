import { createDirectionsUrl, type Station } from '@raseef/shared';
import ExternalLinkIcon from 'lucide-react-native/icons/external-link';
import RepeatIcon from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { useHandoff } from '../../../components/content/use-handoff';
import { LineBadge } from '../../../components/metro/LineBadge';
import { useMetroText } from '../../../components/metro/messages';
import { getOtherScriptName, useNetwork } from '../../../components/metro/use-network';
import { AppText } from '../../../components/ui/AppText';
import { Badge } from '../../../components/ui/Badge';
import { Button, ButtonRow } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Row } from '../../../components/ui/Layout';
import { useLocale } from '../../../i18n/locale';
import { useOpenTrip } from '../../../navigation/use-open-trip';
import { useStationText } from '../messages';

export function StationSummary({ station }: { station: Station }): ReactElement {
  const t = useStationText();
  const tMetro = useMetroText();
  const { language } = useLocale();
  const { getLineName } = useNetwork();
  const { openLink } = useHandoff();
  const openTrip = useOpenTrip();
  const otherName = getOtherScriptName(station, language);

  return (
    <Card isRaised>
      {otherName !== undefined && (
        <AppText variant="title" maxScale={1.6}>
          {otherName}
        </AppText>
      )}
      <Row wraps gap="lg">
        {station.lineIds.map((lineId) => (
          <Row key={lineId} accessible>
            <LineBadge lineId={lineId} />
            <AppText aria-hidden variant="label">
              {getLineName(lineId)}
            </AppText>
          </Row>
        ))}
      </Row>
      <Row wraps gap="xs">
        {station.isInterchange && <Badge icon={RepeatIcon} label={t('interchange')} />}
        <Badge tone="neutral" label={tMetro('zoneNumber', { zone: station.zone })} />
      </Row>
      <ButtonRow>
        <Button label={t('fromHere')} onPress={() => openTrip({ originId: station.id })} />
        <Button label={t('toHere')} onPress={() => openTrip({ destId: station.id })} />
      </ButtonRow>
      <Button
        variant="secondary"
        icon={ExternalLinkIcon}
        label={t('directions')}
        onPress={() => openLink(createDirectionsUrl(station))}
      />
    </Card>
  );
}
