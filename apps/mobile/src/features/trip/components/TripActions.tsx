import { createTripMapUrl, encodeRoute, getStation, type Trip } from '@raseef/shared';
import { router } from 'expo-router';
import CreditCardIcon from 'lucide-react-native/icons/credit-card';
import ExternalLinkIcon from 'lucide-react-native/icons/external-link';
import MapIcon from 'lucide-react-native/icons/map';
import Share2Icon from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useHandoff } from '../../../components/content/use-handoff';
import { useNetwork } from '../../../components/metro/use-network';
import { Button, ButtonRow } from '../../../components/ui/Button';
import { RowGroup } from '../../../components/ui/Card';
import { Column } from '../../../components/ui/Layout';
import { ListRow } from '../../../components/ui/ListRow';
import { useCommonText } from '../../../i18n/common-messages';
import { openTab } from '../../../navigation/navigation';
import { useServices } from '../../../services/services';
import { useBundle } from '../../../stores/hooks';
import { ServiceStatusRow } from '../../notices';
import { SaveTripButton } from '../../saved-trips';
import { useTripText } from '../messages';

interface TripActionsProps {
  trip: Trip;
  originId: string;
  destId: string;
  directions: string;
}

export function TripActions({
  trip,
  originId,
  destId,
  directions,
}: TripActionsProps): ReactElement {
  const t = useTripText();
  const tCommon = useCommonText();
  const bundle = useBundle();
  const { handoff } = useServices();
  const { openLink, copyText } = useHandoff();
  const { formatTripEnds } = useNetwork();

  async function shareDirections(): Promise<void> {
    const text = `${formatTripEnds({ originId, destId })}\n${directions}`;
    if (!(await handoff.shareText(text))) await copyText(text);
  }

  return (
    <Column>
      <ButtonRow>
        <SaveTripButton originId={originId} destId={destId} />
        <Button
          variant="secondary"
          icon={Share2Icon}
          label={tCommon('share')}
          onPress={shareDirections}
        />
        <Button
          variant="secondary"
          icon={MapIcon}
          label={t('showOnMap')}
          onPress={() => openTab({ pathname: '/map', params: { route: encodeRoute(trip.legs) } })}
        />
        <Button
          variant="secondary"
          icon={ExternalLinkIcon}
          label={t('openInMap')}
          onPress={() =>
            openLink(createTripMapUrl(getStation(bundle, originId), getStation(bundle, destId)))
          }
        />
      </ButtonRow>
      <RowGroup>
        <ListRow
          icon={CreditCardIcon}
          title={t('comparePass')}
          subtitle={t('comparePassHint')}
          onPress={() =>
            router.push({ pathname: '/zones', params: { from: originId, to: destId } })
          }
        />
        <ServiceStatusRow />
      </RowGroup>
    </Column>
  );
}
