// Plays one utterance at a time. Each is worded only when its turn comes, so
// that its distance is current and a stale one can be dropped.

import type { Utterance } from './utterances';

export interface SpeechRequest {
  /** Plays before the waiting requests that are not urgent. */
  isUrgent: boolean;
  /** Returns null when the request has become stale. */
  compose(): Utterance | null;
}

export type PlayUtterance = (
  utterance: Utterance,
  signal: AbortSignal
) => Promise<void>;

export function createSpeechQueue(playUtterance: PlayUtterance) {
  let waiting: SpeechRequest[] = [];
  let playback: AbortController | null = null;

  async function playWaiting(): Promise<void> {
    while (waiting.length > 0) {
      const utterance = waiting.shift()?.compose();
      if (!utterance) continue;
      playback = new AbortController();
      // A failure of the speech engine must not silence the later prompts.
      await playUtterance(utterance, playback.signal).catch(() => undefined);
    }
    playback = null;
  }

  return {
    enqueue(request: SpeechRequest): void {
      waiting = [...waiting, request].sort(
        (first, second) => Number(second.isUrgent) - Number(first.isUrgent)
      );
      if (!playback) void playWaiting();
    },

    /** Stops the current utterance and drops the waiting ones. */
    clear(): void {
      waiting = [];
      playback?.abort();
    },
  };
}

export type SpeechQueue = ReturnType<typeof createSpeechQueue>;
