// Asks the server to mail a sign-in code in the current language.

import { useTranslation } from 'react-i18next';
import { useRequestCodeMutation } from '../../services/api.generated';
import { useAsyncAction } from '../useAsyncAction';

export function useCodeRequest(onCodeSent: (recipient: string) => void) {
  const { i18n } = useTranslation();
  const [requestCode] = useRequestCodeMutation();
  return useAsyncAction(async (email: string) => {
    await requestCode({
      codeRequest: { email, language: i18n.resolvedLanguage },
    }).unwrap();
    onCodeSent(email);
  });
}
