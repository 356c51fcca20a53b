// Plays one request at a time, urgent ones first.

export interface SpeechRequest {
  isUrgent: boolean;
  /** Resolves when playback ends or `signal` aborts it. */
  play(signal: AbortSignal): Promise<void>;
}

export function createSpeechQueue() {
  let pendingRequests: SpeechRequest[] = [];
  let playback: AbortController | null = null;

  async function playPendingRequests(): Promise<void> {
    for (
      let next = pendingRequests.shift();
      next;
      next = pendingRequests.shift()
    ) {
      playback = new AbortController();
      // A failure of the speech engine must not silence the later requests.
      await next.play(playback.signal).catch(() => undefined);
    }
    playback = null;
  }

  return {
    enqueue(request: SpeechRequest): void {
      pendingRequests = [...pendingRequests, request].sort(
        (first, second) => Number(second.isUrgent) - Number(first.isUrgent)
      );
      if (!playback) void playPendingRequests();
    },

    /** Stops the current request and drops the pending ones. */
    clear(): void {
      pendingRequests = [];
      playback?.abort();
    },
  };
}
