// A sheet's `animatedPosition`, and its height whenever it stops moving. The
// sheet's own `onChange` is not called when only its content's height changes.

import {
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
  withDelay,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

const DEBOUNCE_MS = 80;

export function useSheetPosition(
  onHeightChange?: (height: number) => void
): SharedValue<number> {
  const frameHeight = useSafeAreaFrame().height;
  const position = useSharedValue(frameHeight);
  const debouncedPosition = useDerivedValue(() =>
    withDelay(DEBOUNCE_MS, withTiming(position.get(), { duration: 0 }))
  );
  useAnimatedReaction(
    () => Math.round(frameHeight - debouncedPosition.get()),
    (height, previousHeight) => {
      const isOnScreen = height > 0 && height < frameHeight;
      if (onHeightChange && isOnScreen && height !== previousHeight) {
        scheduleOnRN(onHeightChange, height);
      }
    }
  );
  return position;
}
