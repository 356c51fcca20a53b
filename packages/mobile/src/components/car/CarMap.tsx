// What the app draws on the car's display, under the car's own cards and buttons.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';
import { AppearanceProvider, useTheme } from '../../context/ThemeContext';
import { useAppSelector } from '../../hooks/useStore';
import type { CarMapProps } from '../../platform/car/types';
import { sizes, spacing } from '../../theme';
import { CAR_GAUGE_SCALE } from '../../theme/car';
import { AppText } from '../base/AppText';
import { Logo } from '../brand/Logo';
import { Speedometer } from '../drive/Speedometer';
import { CarRoadMap } from './CarRoadMap';

export function CarMap({ colorScheme, width, height, insets }: CarMapProps) {
  const isEnabled = useAppSelector(state => state.preferences.carDisplay);
  // Components shared with the phone lay themselves out by these two contexts.
  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext value={insets}>
        <AppearanceProvider colorScheme={colorScheme}>
          {isEnabled ? (
            <>
              <CarRoadMap height={height} insets={insets} />
              <View
                style={[
                  styles.gauges,
                  { top: insets.top, right: insets.right },
                ]}
              >
                <Speedometer />
              </View>
            </>
          ) : (
            <DisabledMessage />
          )}
        </AppearanceProvider>
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}

function DisabledMessage() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={[styles.message, { backgroundColor: colors.background }]}>
      <Logo size={sizes.badgeLarge} />
      <AppText variant="figure" centered>
        {t('car.disabled.title')}
      </AppText>
      <AppText color="secondaryText" centered>
        {t('car.disabled.text')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  gauges: {
    position: 'absolute',
    padding: spacing.sm,
    transformOrigin: 'right top',
    transform: [{ scale: CAR_GAUGE_SCALE }],
  },
  message: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xxl,
  },
});
