// A road through hills, with an icon on the sign beside it.

import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Circle, ClipPath, Defs, G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import { palette } from '../../theme';
import {
  illustrationSize,
  sceneryColors,
} from '../../theme/drawings/illustrations';

interface RoadsideIllustrationProps {
  icon: string;
  signColor?: string;
}

export function RoadsideIllustration({
  icon,
  signColor = palette.blue,
}: RoadsideIllustrationProps) {
  const scenery = sceneryColors[useTheme().colorScheme];
  const clipId = useId();
  return (
    <View aria-hidden>
      <Svg {...illustrationSize} viewBox="0 0 220 160">
        <Defs>
          <ClipPath id={clipId}>
            <Rect x={6} y={22} width={208} height={128} rx={56} />
          </ClipPath>
        </Defs>
        <G clipPath={`url(#${clipId})`}>
          <Rect width={220} height={160} fill={scenery.sky} />
          <Circle cx={54} cy={58} r={13} fill={scenery.sun} />
          <Path
            d="M62 74a7 7 0 0 1 3-13 10 10 0 0 1 19-2 8 8 0 0 1 4 15z"
            fill={scenery.cloud}
          />
          <Path
            d="M0 104q40-30 92-8 60-28 128 2v62H0z"
            fill={scenery.farHill}
          />
          <Path d="M0 116q60-24 112-16t108 18v42H0z" fill={scenery.nearHill} />
          <Path
            d="M92 98h8c-14 12 40 24 34 62H52c38-30 14-46 40-62z"
            fill={scenery.road}
          />
          <Path
            d="M95 100c-14 16 18 26-2 60"
            fill="none"
            stroke={palette.white}
            strokeWidth={2}
            strokeDasharray="5 7"
            strokeLinecap="round"
          />
        </G>
        <Rect x={154} y={60} width={6} height={68} rx={3} fill={palette.gray} />
        <Rect
          x={123}
          y={6}
          width={68}
          height={68}
          rx={20}
          fill={signColor}
          stroke={palette.white}
          strokeWidth={4}
        />
        <Path
          d={icon}
          fill={palette.white}
          transform="translate(137.8 20.8) scale(1.6)"
        />
      </Svg>
    </View>
  );
}
