// The second sign-in step: checks the code as soon as it is complete.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SIGN_IN_CODE_LENGTH } from '../../../config/account';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useAppDispatch } from '../../../hooks/useStore';
import { isApiError } from '../../../services/apiError';
import { signIn } from '../../../store/account/sessionThunks';
import { Button } from '../../controls/Button';
import { ErrorLine } from '../../feedback/ErrorLine';
import { Page } from '../../layout/Page';
import { CodeField } from './CodeField';
import { ResendButton } from './ResendButton';

interface CodeStepProps {
  email: string;
  onChangeEmail(): void;
}

const isWrongCode = (error: unknown) =>
  isApiError(error) && error.code === 'code_invalid';

export function CodeStep({ email, onChangeEmail }: CodeStepProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [code, setCode] = useState('');
  const isComplete = code.length === SIGN_IN_CODE_LENGTH;
  const submission = useAsyncAction(async (submittedCode: string) => {
    try {
      await dispatch(signIn({ email, code: submittedCode }));
    } catch (error) {
      if (isWrongCode(error)) setCode('');
      throw error;
    }
  });
  const submitCode = () => submission.run(code);

  function changeCode(nextCode: string) {
    if (nextCode === code) return;
    setCode(nextCode);
    if (nextCode.length === SIGN_IN_CODE_LENGTH) void submission.run(nextCode);
  }

  return (
    <Page
      title={t('auth.code.title')}
      subtitle={t('auth.code.subtitle', { email })}
      footer={
        <Button
          label={t('common.signIn')}
          disabled={!isComplete}
          isLoading={submission.isRunning}
          onPress={submitCode}
        />
      }
    >
      <CodeField
        code={code}
        hasError={code === '' && isWrongCode(submission.error)}
        onChange={changeCode}
      />
      <ErrorLine
        error={submission.error}
        onRetry={isComplete ? submitCode : undefined}
      />
      <View>
        <ResendButton email={email} />
        <Button
          variant="link"
          compact
          label={t('auth.code.changeEmail')}
          onPress={onChangeEmail}
        />
      </View>
    </Page>
  );
}
