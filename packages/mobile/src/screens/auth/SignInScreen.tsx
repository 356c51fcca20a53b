// Sign-in by emailed code. It closes itself once the session has started.

import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { CodeStep } from '../../components/account/signIn/CodeStep';
import { EmailStep } from '../../components/account/signIn/EmailStep';
import { isDriveRedirect } from '../../hooks/map/useDriveRedirect';
import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/types';
import { selectIsSignedIn } from '../../store/account/sessionSlice';

export function SignInScreen({ navigation, route }: ScreenProps<'SignIn'>) {
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const [email, setEmail] = useState('');
  const [recipient, setRecipient] = useState<string | null>(null);
  const showEmailStep = () => setRecipient(null);

  // Going back from the code step returns to the email step. A drive closes this
  // modal, above which iOS would present Drive as a page sheet.
  usePreventRemove(recipient !== null && !isSignedIn, ({ data: { action } }) =>
    isDriveRedirect(action) ? navigation.dispatch(action) : showEmailStep()
  );
  useEffect(() => {
    if (isSignedIn) navigation.goBack();
  }, [isSignedIn, navigation]);

  return recipient === null ? (
    <EmailStep
      reason={route.params?.reason}
      email={email}
      onChangeEmail={setEmail}
      onCodeSent={setRecipient}
    />
  ) : (
    <CodeStep email={recipient} onChangeEmail={showEmailStep} />
  );
}
