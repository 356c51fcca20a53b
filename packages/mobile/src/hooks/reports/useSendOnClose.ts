// Sends the chosen report however its sheet closes: by the countdown, a swipe,
// a tap outside or Android's back button.

import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { selectIsForeground } from '../../store/device/deviceSlice';
import { useAppSelector } from '../useStore';

export function useSendOnClose(onSend: () => void): void {
  const navigation = useNavigation();
  const isForeground = useAppSelector(selectIsForeground);
  const sendReport = useEffectEvent(onSend);
  useEffect(
    () => navigation.addListener('beforeRemove', () => sendReport()),
    [navigation]
  );
  useEffect(() => {
    // The operating system can pause the countdown in the background.
    if (!isForeground && navigation.isFocused()) navigation.goBack();
  }, [isForeground, navigation]);
}
