// Calls `read` every second and returns its latest result.

import { useEffect, useState } from 'react';

export function usePolledValue<Value>(
  read: () => Promise<Value>
): Value | null {
  const [value, setValue] = useState<Value | null>(null);
  useEffect(() => {
    const timer = setInterval(
      () => read().then(setValue, () => setValue(null)),
      1000
    );
    return () => clearInterval(timer);
  }, [read]);
  return value;
}
