import { toPosition } from '../../../../dev/fixtures/drawnRoutes';
import {
  buildTurnRoute,
  driveAlong,
  startTestDrive,
} from '../../../../dev/testing/driveActions';
import { selectEtaMs, selectIsGpsLost, selectRouteOffsetM } from '../selectors';

describe('in a tunnel without GPS', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  async function approachTunnel() {
    const app = await startTestDrive({
      route: buildTurnRoute({ tunnels: [{ startM: 160, endM: 900 }] }),
    });
    await driveAlong(app, '0,0 0,100', 20);
    return app;
  }

  test('the ETA freezes while dead reckoning advances', async () => {
    const app = await approachTunnel();
    const etaMs = selectEtaMs(app.store.getState());
    app.device.timeMs += 30_000;
    jest.advanceTimersByTime(1000);
    const state = app.store.getState();
    expect(selectIsGpsLost(state)).toBe(true);
    expect(selectRouteOffsetM(state)).toBeCloseTo(700, 0);
    expect(selectEtaMs(state)).toBe(etaMs);
  });

  test('cell tower positions do not interrupt dead reckoning', async () => {
    const { device, store } = await approachTunnel();
    for (let second = 0; second < 30; second += 1) {
      device.emitFix({ ...toPosition('400,0'), accuracyM: 1400 });
      jest.advanceTimersByTime(1000);
    }
    expect(selectRouteOffsetM(store.getState())).toBeCloseTo(700, 0);
  });
});
