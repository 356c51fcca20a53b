// The onboarding picture: the city with the car and a set of pins. It fills
// its parent and fades into the screen's background at the bottom.

import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  Ellipse,
  G,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from 'react-native-svg';
import { useTheme } from '../../../context/ThemeContext';
import { icons, palette } from '../../../theme';
import { City } from './City';
import {
  SCENE_HEIGHT,
  SCENE_WIDTH,
  createTranslation,
  type GridPoint,
} from './cityPlan';

export interface ScenePin {
  point: GridPoint;
  icon: string;
  color: string;
  iconColor?: string;
}

function Pin({ point, icon, color, iconColor = palette.white }: ScenePin) {
  return (
    <G transform={createTranslation(point)}>
      <Ellipse rx={8} ry={3.5} fill={palette.ink} opacity={0.25} />
      <Circle cy={-29} r={23.5} fill={palette.ink} opacity={0.12} />
      <Path d="M0 0L-9-11A22 22 0 1 1 9-11Z" fill={palette.white} />
      <Circle cy={-31} r={18.5} fill={color} />
      <Path
        d={icon}
        fill={iconColor}
        transform="translate(-11.4 -42.4) scale(0.95)"
      />
    </G>
  );
}

function Car() {
  return (
    <G transform={createTranslation([1, 2.6])}>
      <Ellipse rx={36} ry={25} fill={palette.blue} opacity={0.16} />
      <Ellipse cy={3} rx={22} ry={16} fill={palette.ink} opacity={0.2} />
      <Ellipse rx={22} ry={16} fill={palette.white} />
      <Path
        d={icons.navigation}
        fill={palette.blue}
        transform="scale(1.25 0.9) rotate(50) translate(-12 -13)"
      />
    </G>
  );
}

export function CityScene({ pins }: { pins: ScenePin[] }) {
  const { colors } = useTheme();
  const fadeId = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${SCENE_WIDTH} ${SCENE_HEIGHT}`}
        preserveAspectRatio="xMidYMid slice"
      >
        <City />
        <Car />
        {pins.map(pin => (
          <Pin key={pin.point.join()} {...pin} />
        ))}
      </Svg>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={fadeId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor={colors.background} stopOpacity={0.9} />
            <Stop offset={0.22} stopColor={colors.background} stopOpacity={0} />
            <Stop offset={0.8} stopColor={colors.background} stopOpacity={0} />
            <Stop offset={0.99} stopColor={colors.background} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${fadeId})`} />
      </Svg>
    </View>
  );
}
