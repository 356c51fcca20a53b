// Tracks whether an action that the user started is running or has failed.

import { useRef, useState } from 'react';

/** `run` ignores calls while `action` is running, and never rejects. */
export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>
) {
  const [status, setStatus] = useState<{ isRunning: boolean; error?: unknown }>(
    { isRunning: false }
  );
  const isRunningRef = useRef(false);

  async function run(...args: Args): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setStatus({ isRunning: true });
    try {
      await action(...args);
      setStatus({ isRunning: false });
    } catch (error) {
      setStatus({ isRunning: false, error });
    }
    isRunningRef.current = false;
  }

  return { ...status, run };
}
