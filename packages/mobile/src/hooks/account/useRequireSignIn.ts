// Guards an action that needs an account.

import { useNavigation } from '@react-navigation/native';
import type { SignInReason } from '../../navigation/types';
import { selectIsSignedIn } from '../../store/account/sessionSlice';
import { useAppStore } from '../useStore';

/**
 * The returned function runs `action` now, or once a guest has signed in and
 * is back on this screen. If the guest cancels, `action` is not called.
 */
export function useRequireSignIn(): (
  reason: SignInReason | undefined,
  action: () => void
) => void {
  const navigation = useNavigation();
  const store = useAppStore();
  return (reason, action) => {
    if (selectIsSignedIn(store.getState())) {
      action();
      return;
    }
    const removeListener = navigation.addListener('focus', () => {
      removeListener();
      if (selectIsSignedIn(store.getState())) action();
    });
    navigation.navigate('SignIn', { reason });
  };
}
