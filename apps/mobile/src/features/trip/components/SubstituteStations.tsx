import { findSubstitutes, groupItems, type TripRequest } from '@raseef/shared';
import { useMemo, type ReactElement } from 'react';
import { useMetroText } from '../../../components/metro/messages';
import { StationRow } from '../../../components/metro/StationRow';
import type { TripEnds } from '../../../components/metro/TripEndsFields';
import { useNetwork } from '../../../components/metro/use-network';
import { RowGroup } from '../../../components/ui/Card';
import { Section } from '../../../components/ui/Section';
import { useFormatters } from '../../../i18n/format';
import { useBundle } from '../../../stores/hooks';
import { useAdviceText } from '../advice-messages';

export interface SubstituteStationsProps {
  request: TripRequest;
  onEndsChange: (ends: TripEnds) => void;
}

const TITLE_KEYS = {
  originId: { ordinary: 'startInstead', stepFree: 'startStepFree' },
  destId: { ordinary: 'endInstead', stepFree: 'endStepFree' },
} as const;

/** Nearby stations that make the requested trip possible. */
export function SubstituteStations({
  request,
  onEndsChange,
}: SubstituteStationsProps): ReactElement {
  const t = useAdviceText();
  const tMetro = useMetroText();
  const bundle = useBundle();
  const { formatDistance } = useFormatters();
  const { getStationName } = useNetwork();
  const substitutesByEnd = useMemo(
    () => groupItems(findSubstitutes(bundle, request), ({ end }) => end),
    [bundle, request],
  );

  return (
    <>
      {[...substitutesByEnd].map(([end, substitutes]) => (
        <Section key={end} title={t(TITLE_KEYS[end][request.stepFree ? 'stepFree' : 'ordinary'])}>
          <RowGroup>
            {substitutes.map(({ station, distanceMetres }) => (
              <StationRow
                key={station.id}
                station={station}
                subtitle={tMetro('distanceFrom', {
                  distance: formatDistance(distanceMetres),
                  station: getStationName(request[end]),
                })}
                onPress={() =>
                  onEndsChange({
                    originId: request.originId,
                    destId: request.destId,
                    [end]: station.id,
                  })
                }
              />
            ))}
          </RowGroup>
        </Section>
      ))}
    </>
  );
}
