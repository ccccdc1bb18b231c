import {
  findTouchedStationId,
  getSelectionCamera,
  type Camera,
  type MapScene,
  type Point,
  type Size,
} from '@raseef/shared';
import { useCallback, useEffect, useEffectEvent, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DirectionScope } from '../../../components/ui/DirectionScope';
import { openStation } from '../../../navigation/navigation';
import { radii } from '../../../theme/tokens';
import type { Drawing } from '../drawing/draw-map';
import { useMapCamera } from '../hooks/use-map-camera';
import { useMapGesture } from '../hooks/use-map-gesture';
import { useMapText } from '../messages';
import { getFraming } from '../model/framing';
import { MapCanvas } from './MapCanvas';
import { ZoomControls } from './ZoomControls';

interface InteractiveMapProps {
  scene: MapScene;
  drawing: Drawing;
  size: Size;
  sheetHeight: number;
  /** Undefined when no route is drawn. */
  routeCardHeight: number | undefined;
  /** The camera moves to the scene's station, route or network when this changes. */
  focusKey: string;
}

export function InteractiveMap({
  scene,
  drawing,
  size,
  sheetHeight,
  routeCardHeight,
  focusKey,
}: InteractiveMapProps): ReactElement {
  const t = useMapText();
  const statusBarHeight = useSafeAreaInsets().top;
  const { centre, fitCamera, panBounds, scaleRange } = useMemo(
    () => getFraming(scene, { size, statusBarHeight, sheetHeight, routeCardHeight }),
    [routeCardHeight, scene, sheetHeight, size, statusBarHeight],
  );
  const focusCamera = getSelectionCamera(scene) ?? fitCamera;
  const camera = useMapCamera(focusCamera, panBounds, scaleRange);

  const moveToFocus = useEffectEvent(() => camera.animateTo(focusCamera));
  useEffect(() => moveToFocus(), [focusKey, routeCardHeight, size.width, size.height]);

  const handleTap = useCallback(
    (touch: Point, cameraAtTap: Camera) => {
      const stationId = findTouchedStationId(scene, cameraAtTap, touch);
      if (stationId !== undefined) openStation(stationId);
    },
    [scene],
  );
  const gesture = useMapGesture(camera, centre, handleTap);
  // The map shows behind the sheet's rounded corners, and no lower.
  const canvasHeight = size.height - sheetHeight + radii.xxl;

  return (
    // The schematic is never mirrored, so its controls stay in the corner that it leaves empty.
    <DirectionScope direction="ltr" style={StyleSheet.absoluteFill}>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={t('diagram')}
          collapsable={false}
          style={{ height: canvasHeight }}
        >
          <MapCanvas
            drawing={drawing}
            camera={camera}
            width={size.width}
            height={canvasHeight}
            centre={centre}
          />
        </View>
      </GestureDetector>
      <ZoomControls
        bottomInset={sheetHeight}
        fitLabel={t(routeCardHeight === undefined ? 'fitNetwork' : 'fitRoute')}
        onZoom={(factor) => camera.animateZoom(factor, { x: 0, y: 0 })}
        onFit={() => camera.animateTo(fitCamera)}
      />
    </DirectionScope>
  );
}
