// Explains what sharing speeds means and records the driver's answer.

import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../hooks/useStore';
import { changePrivacySetting } from '../../store/account/privacyThunks';
import { sharingConsentAnswered } from '../../store/account/sessionSlice';
import { icons } from '../../theme';
import { Dialog } from '../feedback/Dialog';
import { BenefitList } from './BenefitList';

export function SharingConsentCard({ onAnswered }: { onAnswered(): void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <Dialog
      title={t('privacy.consent.title')}
      text={t('privacy.consent.text')}
      confirmLabel={t('privacy.consent.accept')}
      cancelLabel={t('common.notNow')}
      onConfirm={() => {
        // The drive starts without waiting for the server.
        void dispatch(changePrivacySetting('shareLocation', true));
        onAnswered();
      }}
      onCancel={() => {
        dispatch(sharingConsentAnswered());
        onAnswered();
      }}
    >
      <BenefitList
        benefits={[
          { icon: icons.eyeOff, text: t('privacy.consent.anonymous') },
          { icon: icons.homeLock, text: t('privacy.consent.endpoints') },
          { icon: icons.toggleSwitch, text: t('privacy.consent.revocable') },
        ]}
      />
    </Dialog>
  );
}
