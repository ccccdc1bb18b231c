import LocateFixedIcon from 'lucide-react-native/icons/locate-fixed';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useMetroText } from '../../../components/metro/messages';
import { EmptyState, LoadingState } from '../../../components/ui/EmptyState';
import { IconButton } from '../../../components/ui/IconButton';
import { ScreenFrame, useContentPadding } from '../../../components/ui/ScreenFrame';
import { useSectionText } from '../../../i18n/section-messages';
import { usePreference } from '../../../stores/hooks';
import { useRiderPosition } from '../hooks/use-rider-position';
import { useNearestText } from '../messages';
import { NearestMapView } from './NearestMapView';
import { NoPositionView } from './NoPositionView';

export function NearestScreen(): ReactElement {
  const t = useNearestText();
  const tMetro = useMetroText();
  const tSection = useSectionText();
  const contentPadding = useContentPadding();
  const { state, locate } = useRiderPosition();

  const [isStepFreeOnly, setIsStepFreeOnly] = useState(usePreference('stepFree'));

  function renderContent(): ReactElement {
    switch (state.status) {
      case 'located':
        return (
          <NearestMapView
            position={state.position}
            isApproximate={state.isApproximate}
            isStepFreeOnly={isStepFreeOnly}
            onStepFreeOnlyChange={setIsStepFreeOnly}
          />
        );
      case 'locating':
        return <LoadingState label={tMetro('locating')} />;
      case 'asking':
        return (
          <View style={contentPadding}>
            <EmptyState icon={LocateFixedIcon} title={t('asking')} body={t('askingHint')} />
          </View>
        );
      default:
        return <NoPositionView reason={state.status} onRetry={locate} />;
    }
  }

  return (
    <ScreenFrame
      title={tSection('nearest')}
      actions={
        state.status === 'located' && (
          <IconButton
            icon={LocateFixedIcon}
            colour="primary"
            label={t('locateAgain')}
            onPress={locate}
          />
        )
      }
    >
      {renderContent()}
    </ScreenFrame>
  );
}
