import { act, renderHook } from '@testing-library/react-native';
import { useAsyncAction } from '../useAsyncAction';

test('a call while the action is running is ignored', async () => {
  const action = jest.fn().mockResolvedValue(undefined);
  const { result } = renderHook(() => useAsyncAction(action));

  await act(() => Promise.all([result.current.run(), result.current.run()]));

  expect(action).toHaveBeenCalledTimes(1);
});

test('a successful retry clears the error', async () => {
  const action = jest.fn().mockRejectedValueOnce(new Error('Offline'));
  const { result } = renderHook(() => useAsyncAction(action));
  await act(() => result.current.run());

  await act(() => result.current.run());

  expect(result.current.error).toBeUndefined();
});
