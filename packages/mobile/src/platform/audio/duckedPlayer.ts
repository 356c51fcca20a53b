// Runs one playback at a time with other audio ducked. Speech and clips share
// this, because react-native-sound cannot duck.

import { SECOND_MS } from '../../helpers/units';
import NativeMediaControl from '../specs/NativeMediaControl';

/** A sound that a call interrupts may never report its end. */
export const PLAYBACK_TIMEOUT_MS = 30 * SECOND_MS;

/** Must settle when the sound ends, and when `signal` aborts. */
type Playback = (signal: AbortSignal) => Promise<void>;

export function createDuckedPlayer() {
  let controller: AbortController | null = null;
  const stop = (): void => controller?.abort();

  return {
    async play(playback: Playback): Promise<void> {
      controller = new AbortController();
      const { signal } = controller;
      await NativeMediaControl.setDucking(true);
      const timer = setTimeout(stop, PLAYBACK_TIMEOUT_MS);
      try {
        if (!signal.aborted) await playback(signal);
      } finally {
        clearTimeout(timer);
        controller = null;
        await NativeMediaControl.setDucking(false);
      }
    },

    stop,
  };
}
