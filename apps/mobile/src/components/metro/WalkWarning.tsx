import CarTaxiFrontIcon from 'lucide-react-native/icons/car-taxi-front';
import type { ReactElement } from 'react';
import { Badge } from '../ui/Badge';
import { useMetroText } from './messages';

/** About 25 minutes along real streets. */
const MAX_WALK_METRES = 1500;

/** Renders nothing for a straight-line distance that can be walked. */
export function WalkWarning({ distanceMetres }: { distanceMetres: number }): ReactElement | null {
  const t = useMetroText();
  if (distanceMetres <= MAX_WALK_METRES) return null;
  return <Badge tone="warning" icon={CarTaxiFrontIcon} label={t('tooFarToWalk')} />;
}
