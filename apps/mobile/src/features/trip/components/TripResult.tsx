import { getTripAdvice } from '@raseef/shared';
import { useMemo, type ReactElement } from 'react';
import { useMetroText } from '../../../components/metro/messages';
import { NoticeCard } from '../../../components/metro/NoticeCard';
import { Callout } from '../../../components/ui/Callout';
import { Column } from '../../../components/ui/Layout';
import { useBundle } from '../../../stores/hooks';
import { useAdviceText } from '../advice-messages';
import { RouteResult } from './RouteResult';
import { SubstituteStations, type SubstituteStationsProps } from './SubstituteStations';

export function TripResult({ request, onEndsChange }: SubstituteStationsProps): ReactElement {
  const t = useAdviceText();
  const tMetro = useMetroText();
  const bundle = useBundle();
  const advice = useMemo(() => getTripAdvice(bundle, request), [bundle, request]);

  if (advice.kind === 'trip')
    return <RouteResult advice={advice} request={request} onEndsChange={onEndsChange} />;
  if (advice.kind === 'sameStation') {
    return (
      <Callout
        isAnnounced
        tone="warning"
        title={tMetro('sameStation')}
        body={tMetro('sameStationHint')}
      />
    );
  }
  return (
    <Column gap="lg">
      <Callout
        isAnnounced
        tone="danger"
        title={t(advice.reason)}
        body={t(`${advice.reason}Hint`)}
      />
      {advice.notices.map((notice) => (
        <NoticeCard key={notice.id} notice={notice} />
      ))}
      {advice.reason !== 'unknownStation' && (
        <SubstituteStations request={request} onEndsChange={onEndsChange} />
      )}
    </Column>
  );
}
