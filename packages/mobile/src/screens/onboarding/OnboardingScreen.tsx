// First start: location, notifications, voice language, then sign-in or guest.

import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { SafeAreaView, useSafeAreaFrame } from 'react-native-safe-area-context';
import { AppText } from '../../components/base/AppText';
import { OnboardingPicture } from '../../components/onboarding/OnboardingPicture';
import { StepActions } from '../../components/onboarding/StepActions';
import { StepIndicator } from '../../components/onboarding/StepIndicator';
import { VoiceLanguageChips } from '../../components/settings/voice/VoiceLanguageChips';
import { useOnboarding } from '../../hooks/account/useOnboarding';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { spacing } from '../../theme';
import { accountSizes } from '../../theme/account';

export function OnboardingScreen() {
  const { t } = useTranslation();
  const { step, finishStep } = useOnboarding();
  const isShortScreen =
    useSafeAreaFrame().height < accountSizes.shortScreenHeight;
  const title = t(`onboarding.${step}.title`);
  useAnnouncement(title);
  return (
    <SafeAreaView edges={['bottom', 'left', 'right']} style={styles.screen}>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <OnboardingPicture step={step} isShort={isShortScreen} />
        <Animated.View key={step} entering={FadeIn} style={styles.text}>
          <StepIndicator currentStep={step} />
          <AppText
            role="heading"
            variant={isShortScreen ? 'sheetTitle' : 'screenTitle'}
          >
            {title}
          </AppText>
          <AppText color="secondaryText">
            {t(`onboarding.${step}.text`)}
          </AppText>
          {step === 'voice' && <VoiceLanguageChips />}
        </Animated.View>
      </ScrollView>
      <View style={styles.actions}>
        <StepActions step={step} onNext={finishStep} />
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1 },
  text: {
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.md,
  },
  actions: { paddingHorizontal: spacing.xl, paddingTop: spacing.md },
});
