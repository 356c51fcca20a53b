// The current onboarding step. Finishing the last one opens the map.

import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import {
  ONBOARDING_STEPS,
  type OnboardingStep,
} from '../../components/onboarding/steps';
import { preferencesChanged } from '../../store/preferencesSlice';
import { useAppDispatch } from '../useStore';

export function useOnboarding() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [step, setStep] = useState<OnboardingStep>('location');
  const stepIndex = ONBOARDING_STEPS.indexOf(step);
  const previousStep = ONBOARDING_STEPS[stepIndex - 1];
  const nextStep = ONBOARDING_STEPS[stepIndex + 1];

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android' || !previousStep) return;
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          setStep(previousStep);
          return true;
        }
      );
      return () => subscription.remove();
    }, [previousStep])
  );

  function finishStep() {
    if (nextStep) {
      setStep(nextStep);
      return;
    }
    dispatch(preferencesChanged({ hasCompletedOnboarding: true }));
    navigation.reset({ routes: [{ name: 'Map' }] });
  }

  return { step, finishStep };
}
