import {
  flushPromises,
  startTestApp,
} from '../../../../dev/testing/startTestApp';
import { storedDataCleared } from '../../appEvents';
import { selectLocationAccess } from '../locationSlice';

test.each([
  ['granted', true],
  ['denied', false],
])(
  'location access is still %s after the stored data is cleared',
  async (expected, isEnabled) => {
    const { device, store } = await startTestApp();
    device.isLocationEnabled.set(isEnabled);

    store.dispatch(storedDataCleared());
    await flushPromises();

    expect(selectLocationAccess(store.getState())).toBe(expected);
  }
);
