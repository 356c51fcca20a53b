// Draws a maneuver or lane arrow. It is decorative: its container has the label.

import { View } from 'react-native';
import Svg, { G, Path, Text } from 'react-native-svg';
import { fonts } from '../../../theme';
import { driveColors, driveSizes } from '../../../theme/drive';
import {
  ARROW_VIEWBOX_SIZE,
  type ArrowShape,
} from '../../../theme/maneuverShapes';

/** Half the height of Inter's digits, as a fraction of the font size. */
const BASELINE_RATIO = 0.364;

interface ArrowIconProps {
  shape: ArrowShape;
  size: number;
  color?: string;
  inactiveColor?: string;
}

export function ArrowIcon({
  shape,
  size,
  color = driveColors.onBanner,
  inactiveColor = driveColors.onBannerFaint,
}: ArrowIconProps) {
  return (
    <View aria-hidden>
      <Svg
        width={size}
        height={size}
        viewBox={`0 0 ${ARROW_VIEWBOX_SIZE} ${ARROW_VIEWBOX_SIZE}`}
      >
        <G
          fill="none"
          strokeWidth={shape.strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Path d={shape.inactivePath} stroke={inactiveColor} />
          <Path d={shape.activePath} stroke={color} />
        </G>
        {shape.exitLabel && (
          <Text
            x={shape.exitLabel.center[0]}
            y={
              shape.exitLabel.center[1] +
              driveSizes.exitNumberText * BASELINE_RATIO
            }
            textAnchor="middle"
            fontFamily={fonts.bold}
            fontSize={driveSizes.exitNumberText}
            fill={color}
          >
            {shape.exitLabel.text}
          </Text>
        )}
      </Svg>
    </View>
  );
}
