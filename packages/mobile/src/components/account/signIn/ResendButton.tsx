// Mails another code, once the previous one has had time to arrive.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SECOND_MS } from '../../../helpers/units';
import { useCodeRequest } from '../../../hooks/account/useCodeRequest';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useAppDispatch } from '../../../hooks/useStore';
import { toastShown } from '../../../store/toastSlice';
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
  return (
    <>
      <ErrorLine error={codeRequest.error} />
      <Button
        variant="link"
        compact
        label={
          seconds > 0
            ? t('auth.code.resendIn', { seconds })
            : t('auth.code.resend')
        }
        disabled={seconds > 0}
        isLoading={codeRequest.isRunning}
        onPress={() => codeRequest.run(email)}
      />
    </>
  );
}
