// The main button of an onboarding step, and the link below it.

import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../context/AdaptersContext';
import { useRequireSignIn } from '../../hooks/account/useRequireSignIn';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAppDispatch } from '../../hooks/useStore';
import { requestLocationPermission } from '../../store/driving/locationSlice';
import { previewVoice } from '../../store/driving/voiceThunks';
import { icons } from '../../theme';
import { Button } from '../controls/Button';
import type { OnboardingStep } from './steps';

interface StepActionsProps {
  step: OnboardingStep;
  onNext(): void;
}

export function StepActions({ step, onNext }: StepActionsProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const requireSignIn = useRequireSignIn();
  const { notifications } = useAdapters();
  const permissionRequest = useAsyncAction(() =>
    (step === 'location'
      ? dispatch(requestLocationPermission())
      : notifications.requestPermission()
    ).finally(onNext)
  );

  switch (step) {
    case 'location':
    case 'notifications':
      return (
        <>
          <Button
            label={t(`onboarding.${step}.allow`)}
            isLoading={permissionRequest.isRunning}
            onPress={permissionRequest.run}
          />
          <Button variant="link" label={t('common.notNow')} onPress={onNext} />
        </>
      );
    case 'voice':
      return (
        <>
          <Button label={t('common.continue')} onPress={onNext} />
          <Button
            variant="link"
            icon={icons.playCircle}
            label={t('settings.voice.preview')}
            onPress={() => dispatch(previewVoice({}))}
          />
        </>
      );
    case 'account':
      return (
        <>
          <Button
            label={t('onboarding.account.signIn')}
            onPress={() => requireSignIn(undefined, onNext)}
          />
          <Button
            variant="link"
            label={t('onboarding.account.guest')}
            onPress={onNext}
          />
        </>
      );
  }
}
