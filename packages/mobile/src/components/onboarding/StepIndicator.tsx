// One dot per onboarding step; the current one is a blue bar.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme';
import { accountSizes } from '../../theme/account';
import { ONBOARDING_STEPS, type OnboardingStep } from './steps';

export function StepIndicator({
  currentStep,
}: {
  currentStep: OnboardingStep;
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const label = t('onboarding.progress', {
    number: ONBOARDING_STEPS.indexOf(currentStep) + 1,
    total: ONBOARDING_STEPS.length,
  });
  return (
    <View accessible role="img" aria-label={label} style={styles.dots}>
      {ONBOARDING_STEPS.map(step => (
        <View
          key={step}
          style={[
            styles.dot,
            step === currentStep
              ? {
                  width: accountSizes.activeProgressDot,
                  backgroundColor: colors.primary,
                }
              : { backgroundColor: colors.strongBorder },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', gap: spacing.sm },
  dot: {
    width: accountSizes.progressDot,
    height: accountSizes.progressDot,
    borderRadius: radii.pill,
  },
});
