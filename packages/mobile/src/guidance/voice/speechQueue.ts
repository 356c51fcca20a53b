// Plays one request at a time, urgent ones first.

export interface SpeechRequest {
  isUrgent: boolean;
  /** Resolves when playback ends or `signal` aborts it. */
  play(signal: AbortSignal): Promise<void>;
}

export function createSpeechQueue() {
  let waiting: SpeechRequest[] = [];
  let playback: AbortController | null = null;

  async function playWaiting(): Promise<void> {
    for (let next = waiting.shift(); next; next = waiting.shift()) {
      playback = new AbortController();
      // A failure of the speech engine must not silence the later requests.
      await next.play(playback.signal).catch(() => undefined);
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

    /** Stops the current request and drops the waiting ones. */
    clear(): void {
      waiting = [];
      playback?.abort();
    },
  };
}
