import { getItemAt, type RideProgress, type RideStop } from '@raseef/shared';
import { useNetwork } from '../../../components/metro/use-network';
import { useRideText } from '../messages';

/** What the rider should do next, as one or two sentences. */
export function useRideInstruction(
  stops: RideStop[],
  { phase, stopIndex, exitStopIndex }: RideProgress,
): string {
  const t = useRideText();
  const { getStationName, getLineName, formatTermini } = useNetwork();
  const getTrainValues = ({ leg }: RideStop): { line: string; termini: string } => ({
    line: getLineName(leg.lineId),
    termini: formatTermini(leg.towardIds),
  });
  const exitStop = getItemAt(stops, exitStopIndex);
  const station = getStationName(exitStop.stationId);

  if (phase === 'arrived') return t('leaveHere', { station });
  if (phase === 'changing') return t('changeNow', getTrainValues(getItemAt(stops, stopIndex)));
  const exitSentence = t(phase === 'approaching' ? 'getOffNext' : 'stayOn', { station });
  return exitStop.role === 'change'
    ? `${exitSentence} ${t('thenChange', getTrainValues(exitStop))}`
    : exitSentence;
}
