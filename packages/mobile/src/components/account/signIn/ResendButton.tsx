// Mails another code, once the previous one has had time to arrive.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SECOND_MS } from '../../../helpers/units';
import { useCodeRequest } from '../../../hooks/account/useCodeRequest';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useAppDispatch } from '../../../hooks/useStore';
import { toastShown } from '../../../store/toastSlice';
import { spacing } from '../../../theme';
import { AppText } from '../../base/AppText';
import { Button } from '../../controls/Button';
import { ErrorLine } from '../../feedback/ErrorLine';

const RESEND_DELAY_MS = 30 * SECOND_MS;

export function ResendButton({ email }: { email: string }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const nowMs = useCurrentTime(SECOND_MS);
  const [sentAtMs, setSentAtMs] = useState(nowMs);
  const seconds = Math.ceil((sentAtMs + RESEND_DELAY_MS - nowMs) / SECOND_MS);
  const codeRequest = useCodeRequest(() => {
    setSentAtMs(nowMs);
    dispatch(toastShown(t('auth.code.resent')));
  });
  if (seconds > 0) {
    return (
      <AppText
        variant="label"
        color="secondaryText"
        centered
        tabular
        style={styles.countdown}
      >
        {t('auth.code.resendIn', { seconds })}
      </AppText>
    );
  }
  return (
    <>
      <ErrorLine error={codeRequest.error} />
      <Button
        variant="link"
        compact
        label={t('auth.code.resend')}
        isLoading={codeRequest.isRunning}
        onPress={() => codeRequest.run(email)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  countdown: { paddingVertical: spacing.md },
});
