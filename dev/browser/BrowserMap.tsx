import { AppText } from '@raseef/mobile/src/components/ui/AppText';
import { DirectionScope } from '@raseef/mobile/src/components/ui/DirectionScope';
import type { ProviderMapProps } from '@raseef/mobile/src/services/ProviderMap';
import { useTheme } from '@raseef/mobile/src/theme/theme';
import { getDistanceMetres, type Coordinates } from '@raseef/shared';
import { Fragment, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';

const EDGE_MARGIN = 36;
const RING_FRACTIONS = [1 / 3, 2 / 3, 1, 4 / 3, 5 / 3];

/** Metres east and south of `origin`. */
function getOffsetMetres(origin: Coordinates, position: Coordinates): { x: number; y: number } {
  return {
    x:
      Math.sign(position.lng - origin.lng) *
      getDistanceMetres(origin, { lat: origin.lat, lng: position.lng }),
    y:
      Math.sign(origin.lat - position.lat) *
      getDistanceMetres(origin, { lat: position.lat, lng: origin.lng }),
  };
}

/** Plots the real positions to scale around the rider, north up, without map tiles. */
export function BrowserMap({ rider, stations, insets }: ProviderMapProps): ReactElement {
  const { colours } = useTheme();
  const [size, setSize] = useState({ width: 0, height: 0 });
  const visibleHeight = size.height - insets.top - insets.bottom;
  const centre = { x: size.width / 2, y: insets.top + visibleHeight / 2 };
  const radius = Math.max(0, Math.min(size.width, visibleHeight) / 2 - EDGE_MARGIN);
  const farthestMetres = Math.max(
    1,
    ...stations.map(({ position }) => getDistanceMetres(rider.position, position)),
  );
  const markers = stations.map((station) => {
    const offset = getOffsetMetres(rider.position, station.position);
    return {
      ...station,
      x: centre.x + (offset.x / farthestMetres) * radius,
      y: centre.y + (offset.y / farthestMetres) * radius,
    };
  });

  return (
    <DirectionScope
      direction="ltr"
      role="img"
      aria-label={rider.title}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      style={[styles.map, { backgroundColor: colours.surfaceMuted }]}
    >
      <Svg width={size.width} height={size.height}>
        {RING_FRACTIONS.map((fraction) => (
          <Circle
            key={fraction}
            cx={centre.x}
            cy={centre.y}
            r={radius * fraction}
            fill="none"
            stroke={colours.borderStrong}
            strokeOpacity={0.25}
          />
        ))}
        {markers.map(({ id, x, y, colour }) => (
          <Fragment key={id}>
            <Line
              x1={centre.x}
              y1={centre.y}
              x2={x}
              y2={y}
              stroke={colours.borderStrong}
              strokeDasharray="2 5"
            />
            <Circle cx={x} cy={y} r={8} fill={colour} stroke={colours.surface} strokeWidth={3} />
          </Fragment>
        ))}
        <Circle
          cx={centre.x}
          cy={centre.y}
          r={6}
          fill={rider.colour}
          stroke={rider.colour}
          strokeOpacity={0.25}
          strokeWidth={16}
        />
      </Svg>
      {markers.map(({ id, x, y, title }) => (
        <AppText
          key={id}
          variant="captionStrong"
          maxScale={1}
          style={[
            styles.label,
            { top: y - 10 },
            x < centre.x ? { right: size.width - x + 12 } : { left: x + 12 },
          ]}
        >
          {title}
        </AppText>
      ))}
    </DirectionScope>
  );
}

const styles = StyleSheet.create({
  map: { position: 'absolute', inset: 0, overflow: 'hidden' },
  label: { position: 'absolute' },
});
