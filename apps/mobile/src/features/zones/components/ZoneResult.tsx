import { getPlanner, type TripEnd } from '@raseef/shared';
import type { ReactElement } from 'react';
import { useMetroText } from '../../../components/metro/messages';
import { Callout } from '../../../components/ui/Callout';
import { useBundle } from '../../../stores/hooks';
import { useZoneText } from '../messages';
import { MatchingPlans } from './MatchingPlans';
import { ZoneRoute } from './ZoneRoute';

export function ZoneResult({ originId, destId }: Record<TripEnd, string>): ReactElement {
  const t = useZoneText();
  const tMetro = useMetroText();
  // Without `at`: a subscription is priced on the ordinary route, whatever is closed today.
  const result = getPlanner(useBundle()).plan(originId, destId);

  if (result.kind === 'sameStation')
    return (
      <Callout
        isAnnounced
        tone="warning"
        title={tMetro('sameStation')}
        body={tMetro('sameStationHint')}
      />
    );
  if (result.kind === 'noRoute') return <Callout isAnnounced tone="warning" title={t('noRoute')} />;
  return (
    <>
      <ZoneRoute trip={result.trip} originId={originId} destId={destId} />
      <MatchingPlans trip={result.trip} />
    </>
  );
}
