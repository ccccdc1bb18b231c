import { getLocalized, type Station } from '@raseef/shared';
import BanIcon from 'lucide-react-native/icons/ban';
import type { ReactElement } from 'react';
import { useLocale } from '../../i18n/locale';
import { useServiceState } from '../../stores/hooks';
import { Badge } from '../ui/Badge';
import { ListRow, type ListRowProps } from '../ui/ListRow';
import { LineBadges } from './LineBadge';
import { useMetroText } from './messages';
import { getOtherScriptName } from './use-network';

interface StationRowProps extends Pick<
  ListRowProps,
  'subtitle' | 'value' | 'actions' | 'children' | 'onPress'
> {
  station: Station;
}

export function StationRow({
  station,
  subtitle,
  children,
  ...rowProps
}: StationRowProps): ReactElement {
  const t = useMetroText();
  const { language } = useLocale();
  const isClosed = useServiceState().closedStationIds.has(station.id);
  return (
    <ListRow
      {...rowProps}
      title={getLocalized(station, 'name', language)}
      subtitle={subtitle ?? getOtherScriptName(station, language)}
      indicator={<LineBadges lineIds={station.lineIds} size={24} />}
    >
      {isClosed && <Badge tone="danger" icon={BanIcon} label={t('closed')} />}
      {children}
    </ListRow>
  );
}
