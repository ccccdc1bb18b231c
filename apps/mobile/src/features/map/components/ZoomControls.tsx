import MinusIcon from 'lucide-react-native/icons/minus';
import PlusIcon from 'lucide-react-native/icons/plus';
import ScanIcon from 'lucide-react-native/icons/scan';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../../components/ui/IconButton';
import { Column } from '../../../components/ui/Layout';
import { spacing } from '../../../theme/tokens';
import { ZOOM_STEP } from '../hooks/use-map-camera';
import { useMapText } from '../messages';

interface ZoomControlsProps {
  bottomInset: number;
  fitLabel: string;
  onZoom: (factor: number) => void;
  onFit: () => void;
}

export function ZoomControls({
  bottomInset,
  fitLabel,
  onZoom,
  onFit,
}: ZoomControlsProps): ReactElement {
  const t = useMapText();
  return (
    <Column gap="sm" style={[styles.controls, { bottom: bottomInset + spacing.md }]}>
      <IconButton icon={PlusIcon} label={t('zoomIn')} onPress={() => onZoom(ZOOM_STEP)} />
      <IconButton icon={MinusIcon} label={t('zoomOut')} onPress={() => onZoom(1 / ZOOM_STEP)} />
      <IconButton icon={ScanIcon} label={fitLabel} onPress={onFit} />
    </Column>
  );
}

const styles = StyleSheet.create({
  controls: { position: 'absolute', alignSelf: 'flex-end', marginHorizontal: spacing.md },
});
