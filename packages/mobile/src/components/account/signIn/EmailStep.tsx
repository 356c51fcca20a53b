// The first sign-in step: says why sign-in is asked, and mails a code.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCodeRequest } from '../../../hooks/account/useCodeRequest';
import type { SignInReason } from '../../../navigation/types';
import { isApiError } from '../../../services/apiError';
import { icons } from '../../../theme';
import { Button } from '../../controls/Button';
import { TextField } from '../../controls/TextField';
import { ErrorLine } from '../../feedback/ErrorLine';
import { Page } from '../../layout/Page';
import { ListSection } from '../../lists/ListSection';
import { BenefitList } from '../BenefitList';

/** Catches typing errors at once; the server validates the address in full. */
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;
const MAX_EMAIL_LENGTH = 254;

interface EmailStepProps {
  reason?: SignInReason;
  email: string;
  onChangeEmail(email: string): void;
  onCodeSent(recipient: string): void;
}

export function EmailStep({
  reason,
  email,
  onChangeEmail,
  onCodeSent,
}: EmailStepProps) {
  const { t } = useTranslation();
  const codeRequest = useCodeRequest(onCodeSent);
  const [submittedEmail, setSubmittedEmail] = useState<string | null>(null);
  const isWellFormed = EMAIL_PATTERN.test(email.trim());
  const isRefused =
    isApiError(codeRequest.error) &&
    codeRequest.error.code === 'invalid_request';
  const isInvalid = email === submittedEmail && (!isWellFormed || isRefused);

  function submitEmail() {
    setSubmittedEmail(email);
    if (isWellFormed) void codeRequest.run(email.trim());
  }

  return (
    <Page
      title={t('common.signIn')}
      subtitle={t(`auth.reasons.${reason ?? 'general'}`)}
      footer={
        <Button
          label={t('auth.email.submit')}
          isLoading={codeRequest.isRunning}
          onPress={submitEmail}
        />
      }
    >
      <TextField
        label={t('auth.email.label')}
        placeholder={t('auth.email.placeholder')}
        error={isInvalid ? t('auth.email.invalid') : null}
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        enterKeyHint="send"
        maxLength={MAX_EMAIL_LENGTH}
        value={email}
        onChangeText={onChangeEmail}
        onSubmitEditing={submitEmail}
      />
      {!isRefused && (
        <ErrorLine error={codeRequest.error} onRetry={submitEmail} />
      )}
      <ListSection>
        <BenefitList
          benefits={[
            { icon: icons.emailFast, text: t('auth.benefits.noPassword') },
            { icon: icons.accountPlus, text: t('auth.benefits.newAccount') },
            { icon: icons.shieldLock, text: t('auth.benefits.private') },
          ]}
        />
      </ListSection>
    </Page>
  );
}
