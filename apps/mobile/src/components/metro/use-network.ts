import { getBundleIndex, getLine, getLocalized, type Language, type Station } from '@raseef/shared';
import { useMemo } from 'react';
import { useLocale } from '../../i18n/locale';
import { useUnitText } from '../../i18n/unit-messages';
import { useBundle } from '../../stores/hooks';
import { useMetroText } from './messages';

/** Names in the current language. Station ids may come from the rider's records, so they may be unknown. */
interface Network {
  hasStations(...stationIds: string[]): boolean;
  findStation(stationId: string | undefined): Station | undefined;
  getStationName(stationId: string): string;
  getLineName(lineId: string): string;
  formatStationList(stationIds: string[]): string;
  /** For example "Rod El-Farag Corridor or Cairo University". */
  formatTermini(stationIds: string[]): string;
  formatTripEnds(ends: { originId: string; destId: string }): string;
}

export function useNetwork(): Network {
  const bundle = useBundle();
  const { language } = useLocale();
  const t = useMetroText();
  const tUnit = useUnitText();

  return useMemo((): Network => {
    const { stationsById } = getBundleIndex(bundle);
    function getStationName(stationId: string): string {
      const station = stationsById.get(stationId);
      return station ? getLocalized(station, 'name', language) : t('removedStation');
    }
    return {
      hasStations: (...stationIds) => stationIds.every((id) => stationsById.has(id)),
      findStation: (stationId) =>
        stationId === undefined ? undefined : stationsById.get(stationId),
      getStationName,
      getLineName: (lineId) => getLocalized(getLine(bundle, lineId), 'name', language),
      formatStationList: (stationIds) =>
        stationIds.map(getStationName).join(tUnit('listSeparator')),
      formatTermini: (stationIds) =>
        stationIds.map(getStationName).join(tUnit('alternativeSeparator')),
      formatTripEnds: ({ originId, destId }) =>
        t('tripEnds', { origin: getStationName(originId), destination: getStationName(destId) }),
    };
  }, [bundle, language, t, tUnit]);
}

/** The station's name in the other script, as the signs show both. */
export function getOtherScriptName(
  { name, nameAr }: Station,
  language: Language,
): string | undefined {
  if (nameAr === undefined) return undefined;
  return language === 'ar' ? name : nameAr;
}
