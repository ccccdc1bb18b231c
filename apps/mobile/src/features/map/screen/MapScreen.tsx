import MapIcon from 'lucide-react-native/icons/map';
import { memo, type ReactElement } from 'react';
import { Button } from '../../../components/ui/Button';
import { EmptyState, LoadingState, NothingPublished } from '../../../components/ui/EmptyState';
import { Screen } from '../../../components/ui/Screen';
import { useCommonText } from '../../../i18n/common-messages';
import { useSectionText } from '../../../i18n/section-messages';
import { useRouteParam } from '../../../navigation/navigation';
import { useBundle } from '../../../stores/hooks';
import { useDiagramResources } from '../hooks/use-diagram-resources';
import { showList } from '../hooks/use-map-params';
import { useMapText } from '../messages';
import { LineListView } from './LineListView';

export const MapScreen = memo(function MapScreen(): ReactElement {
  const t = useMapText();
  const tCommon = useCommonText();
  const tSection = useSectionText();
  const hasLines = useBundle().lines.length > 0;
  const isList = useRouteParam('view') === 'list';
  const [resources, retry] = useDiagramResources();

  if (hasLines && isList) return <LineListView />;
  if (hasLines && resources.status === 'ready')
    return <resources.DiagramView fonts={resources.fonts} />;
  return (
    <Screen isTab title={tSection('map')}>
      {!hasLines && <NothingPublished icon={MapIcon} />}
      {hasLines && resources.status === 'loading' && <LoadingState label={t('loading')} />}
      {hasLines && resources.status === 'failed' && (
        <EmptyState
          icon={MapIcon}
          tone="warning"
          title={t('loadFailed')}
          body={t('loadFailedHint')}
        >
          <Button label={tCommon('retry')} onPress={retry} />
          <Button variant="secondary" label={t('showList')} onPress={() => showList()} />
        </EmptyState>
      )}
    </Screen>
  );
});
