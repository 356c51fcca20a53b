// A speed limit as the country signs it: a rectangle in the US and Canada, and
// a red ring elsewhere. Its text is part of the drawing and does not scale.

import { StyleSheet, Text, View } from 'react-native';
import type { SpeedLimitInterval, Units } from '../../services/api.generated';
import { borderWidths, fonts } from '../../theme';
import { driveColors, signRatios } from '../../theme/drive';

const RECTANGLE_HEADINGS: Partial<Record<string, string>> = {
  US: 'SPEED\nLIMIT',
  CA: 'MAX',
};
const UNIT_LABELS = { kph: 'km/h', mph: 'mph' };

export const hasRectangularSigns = (country: string): boolean =>
  country in RECTANGLE_HEADINGS;

interface LimitSignProps {
  limit: Pick<SpeedLimitInterval, 'value' | 'unit'>;
  country: string;
  /** The driver's units. A sign in the other unit names it. */
  units: Units;
  size: number;
}

export function LimitSign({ limit, country, units, size }: LimitSignProps) {
  const heading = RECTANGLE_HEADINGS[country];
  const showsUnit = (limit.unit === 'mph') !== (units === 'imperial');
  const needsSmallDigits = limit.value >= 100 || showsUnit;
  const scaleText = (ratio: number) => [
    styles.text,
    {
      fontSize: size * ratio,
      lineHeight: size * ratio * signRatios.lineHeight,
    },
  ];
  const outline = heading
    ? {
        width: size * signRatios.rectangleWidth,
        borderWidth: size * signRatios.rectangleBorder,
        borderRadius: size * signRatios.rectangleRadius,
        borderColor: driveColors.signText,
      }
    : {
        width: size,
        borderWidth: size * signRatios.ringWidth,
        borderRadius: size / 2,
        borderColor: driveColors.signRing,
      };
  return (
    <View style={[styles.sign, outline, { height: size }]}>
      {heading && (
        <Text allowFontScaling={false} style={scaleText(signRatios.caption)}>
          {heading}
        </Text>
      )}
      <Text
        allowFontScaling={false}
        style={scaleText(
          needsSmallDigits ? signRatios.smallValue : signRatios.value
        )}
      >
        {limit.value}
      </Text>
      {showsUnit && (
        <Text allowFontScaling={false} style={scaleText(signRatios.caption)}>
          {UNIT_LABELS[limit.unit]}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sign: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: driveColors.signFace,
    outlineStyle: 'solid',
    outlineWidth: borderWidths.thick,
    outlineColor: driveColors.signFace,
  },
  text: {
    fontFamily: fonts.bold,
    color: driveColors.signText,
    textAlign: 'center',
  },
});
