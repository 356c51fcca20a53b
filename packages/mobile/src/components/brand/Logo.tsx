// The Clearway mark on its rounded tile.

import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { logo } from '../../theme/drawings/logo';

export function Logo({ size }: { size: number }) {
  const gradientId = useId();
  const side = logo.viewBoxSize;
  const [startColor, endColor] = logo.backgroundColors;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${side} ${side}`}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset={0} stopColor={startColor} />
            <Stop offset={1} stopColor={endColor} />
          </LinearGradient>
        </Defs>
        <Rect
          width={side}
          height={side}
          rx={logo.cornerRadius}
          fill={`url(#${gradientId})`}
        />
        <Path d={logo.roadPath} fill={logo.roadColor} />
        <Path
          d={logo.laneLine.path}
          fill="none"
          stroke={endColor}
          strokeWidth={logo.laneLine.width}
          strokeDasharray={logo.laneLine.dashes}
          strokeLinecap="round"
        />
        <Path d={logo.arrowPath} fill={logo.arrowColor} />
      </Svg>
    </View>
  );
}
