// The picture above an onboarding step, with the wordmark and a sample of
// what the step turns on.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../context/ThemeContext';
import {
  icons,
  iconSizes,
  palette,
  radii,
  shadows,
  sizes,
  spacing,
} from '../../theme';
import { accountSizes, WAVEFORM_BAR_HEIGHTS } from '../../theme/account';
import { AppText } from '../base/AppText';
import { Icon } from '../base/Icon';
import { Logo } from '../brand/Logo';
import { Wordmark } from '../brand/Wordmark';
import { CityScene } from './scene/CityScene';
import { STEP_PINS, type OnboardingStep } from './steps';

interface OnboardingPictureProps {
  step: OnboardingStep;
  /** In a short picture, the wordmark would cover the pins. */
  isShort: boolean;
}

export function OnboardingPicture({ step, isShort }: OnboardingPictureProps) {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  return (
    <View
      aria-hidden
      style={[styles.picture, { paddingTop: top + spacing.md }]}
    >
      <CityScene pins={STEP_PINS[step]} />
      {!isShort && (step === 'location' || step === 'account') && (
        <View style={[styles.wordmark, { backgroundColor: colors.card }]}>
          <Wordmark />
        </View>
      )}
      {step === 'notifications' && <NotificationSample />}
      {step === 'voice' && <VoiceSample />}
    </View>
  );
}

function NotificationSample() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Animated.View
      entering={FadeInDown}
      style={[styles.card, { backgroundColor: colors.card }]}
    >
      <Logo size={sizes.badgeMedium} />
      <View style={styles.text}>
        <AppText variant="row">
          {t('onboarding.notifications.sampleTitle')}
        </AppText>
        <AppText variant="detail" color="secondaryText">
          {t('onboarding.notifications.sampleText')}
        </AppText>
      </View>
    </Animated.View>
  );
}

function VoiceSample() {
  const { colors } = useTheme();
  return (
    <View style={styles.centered}>
      <Animated.View
        entering={FadeInDown}
        style={[styles.card, { backgroundColor: colors.maneuverBanner }]}
      >
        <Icon
          path={icons.accountVoice}
          size={iconSizes.xl}
          color={palette.white}
        />
        <View style={styles.waveform}>
          {WAVEFORM_BAR_HEIGHTS.map((height, index) => (
            <View key={index} style={[styles.bar, { height }]} />
          ))}
        </View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: {
    flexGrow: 1,
    minHeight: accountSizes.minSceneHeight,
    paddingHorizontal: spacing.lg,
    overflow: 'hidden',
  },
  wordmark: {
    ...shadows.floating,
    alignSelf: 'flex-start',
    padding: spacing.sm,
    paddingRight: spacing.md,
    borderRadius: radii.lg,
  },
  centered: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: spacing.xxl,
  },
  card: {
    ...shadows.floating,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.sheet,
  },
  text: { flex: 1 },
  waveform: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  bar: {
    width: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: palette.white,
  },
});
