import { toPosition } from '../../../../dev/fixtures/drawnRoutes';
import { startTestApp } from '../../../../dev/testing/startTestApp';
import { selectPriceUpdateBlocker } from '../priceUpdates';

const STATION = toPosition('0,0');

test.each([
  { distanceM: 499, speedMps: 0, expected: null },
  { distanceM: 501, speedMps: 0, expected: 'tooFar' },
  { distanceM: 0, speedMps: 10, expected: 'moving' },
])(
  '$distanceM m from the station at $speedMps m/s, the blocker is $expected',
  async ({ distanceM, speedMps, expected }) => {
    const { device, store } = await startTestApp();

    device.emitFix({ ...toPosition(`0,${distanceM}`), speedMps });

    expect(selectPriceUpdateBlocker(store.getState(), STATION)).toBe(expected);
  }
);
