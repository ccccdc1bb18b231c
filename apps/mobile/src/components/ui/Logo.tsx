import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

/** The app's mark, as in assets/icon.svg: a train at the edge of a platform. */
export const Logo = memo(function Logo({ size }: { size: number }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Rect width={100} height={100} rx={28} fill="#0F766E" />
        <Path d="M29 39a21 21 0 0 1 42 0v21a8 8 0 0 1-8 8H37a8 8 0 0 1-8-8z" fill="#FFFFFF" />
        <Path d="M36 40a14 14 0 0 1 28 0v5a3 3 0 0 1-3 3H39a3 3 0 0 1-3-3z" fill="#0F766E" />
        <Circle cx={40} cy={58} r={3.5} fill="#0F766E" />
        <Circle cx={60} cy={58} r={3.5} fill="#0F766E" />
        <Rect x={21} y={74} width={58} height={7} rx={3.5} fill="#FCD34D" />
      </Svg>
    </View>
  );
});
