import LocateFixedIcon from 'lucide-react-native/icons/locate-fixed';
import MapPinOffIcon from 'lucide-react-native/icons/map-pin-off';
import RefreshCwIcon from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useMetroText } from '../../../components/metro/messages';
import { StationMatchRow } from '../../../components/metro/StationMatchRow';
import { useStationSearch } from '../../../components/metro/use-station-search';
import { Button } from '../../../components/ui/Button';
import { Callout } from '../../../components/ui/Callout';
import { Card } from '../../../components/ui/Card';
import { NoSearchResults } from '../../../components/ui/EmptyState';
import { ItemList } from '../../../components/ui/ItemList';
import { SearchField } from '../../../components/ui/SearchField';
import { useCommonText } from '../../../i18n/common-messages';
import { openStation } from '../../../navigation/navigation';
import { didSucceed } from '../../../services/did-succeed';
import { useServices } from '../../../services/services';
import { OpenSettingsButton } from '../components/OpenSettingsButton';
import { useNearestText } from '../messages';

interface NoPositionViewProps {
  reason: 'denied' | 'blocked' | 'servicesOff' | 'noFix';
  onRetry: () => unknown;
}

export function NoPositionView({ reason, onRetry }: NoPositionViewProps): ReactElement {
  const t = useNearestText();
  const tCommon = useCommonText();
  const tMetro = useMetroText();
  const { query, setQuery, matches } = useStationSearch();
  const { location } = useServices();
  const messageKey = reason === 'blocked' ? 'denied' : reason;
  return (
    <ItemList
      items={matches ?? []}
      getKey={(match) => match.stationId}
      renderItem={(match) => (
        <Card isFlush>
          <StationMatchRow match={match} onPress={() => openStation(match.stationId)} />
        </Card>
      )}
      header={
        <SearchField
          label={tMetro('searchStations')}
          value={query}
          onChangeText={setQuery}
          resultCount={matches?.length ?? 0}
        />
      }
      empty={
        matches ? (
          <NoSearchResults />
        ) : (
          <Callout
            isAnnounced
            tone="warning"
            icon={MapPinOffIcon}
            title={t(messageKey)}
            body={t(`${messageKey}Hint`)}
          >
            {reason === 'denied' && (
              <Button
                icon={LocateFixedIcon}
                label={t('allow')}
                onPress={() => didSucceed(location.requestPermission()).then(onRetry)}
              />
            )}
            {messageKey === 'denied' ? (
              <OpenSettingsButton />
            ) : (
              <Button icon={RefreshCwIcon} label={tCommon('retry')} onPress={onRetry} />
            )}
          </Callout>
        )
      }
    />
  );
}
