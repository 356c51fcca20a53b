// Advances Jest's fake timers in a component test, and renders the result.

import { act } from '@testing-library/react-native';
import { flushPromises } from './startTestApp';

export async function advanceSeconds(seconds: number): Promise<void> {
  await act(async () => {
    jest.advanceTimersByTime(seconds * 1000);
    await flushPromises();
  });
}
