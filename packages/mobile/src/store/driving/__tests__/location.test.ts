import { toPosition } from '../../../../dev/fixtures/drawnRoutes';
import {
  driveAlong,
  startTestDrive,
} from '../../../../dev/testing/driveActions';
import {
  flushPromises,
  startTestApp,
} from '../../../../dev/testing/startTestApp';
import { selectFix, selectLocationAccess } from '../locationSlice';

describe('the location watch', () => {
  test('stops in the background outside a drive, and starts again on return', async () => {
    const { device } = await startTestApp();
    const watcherCounts = [];
    for (const isForeground of [false, true]) {
      device.isForeground.set(isForeground);
      await flushPromises();
      watcherCounts.push(device.positionWatchers.size);
    }
    expect(watcherCounts).toEqual([0, 1]);
  });

  test('keeps its last fix when the app returns to the foreground', async () => {
    const { device, store } = await startTestDrive();
    device.isForeground.set(false);
    device.isForeground.set(true);
    await flushPromises();
    expect(selectFix(store.getState())).toMatchObject(toPosition('0,0'));
  });

  test('stops when the permission is withdrawn in Settings', async () => {
    const { device } = await startTestDrive();
    device.changeLocationPermission('denied');
    await flushPromises();
    expect(device.positionWatchers.size).toBe(0);
  });

  test('accepts an inaccurate position outside a drive', async () => {
    const { device, store } = await startTestApp();
    device.emitFix({ ...toPosition('0,0'), accuracyM: 1400 });
    expect(selectFix(store.getState())).toMatchObject(toPosition('0,0'));
  });

  test('holds the last speed and heading when a fix has none', async () => {
    const app = await startTestApp();
    await driveAlong(app, '0,0 17,0', 17);
    app.device.emitFix({
      ...toPosition('34,0'),
      speedMps: null,
      headingDeg: null,
    });
    expect(selectFix(app.store.getState())).toMatchObject({
      speedMps: 17,
      headingDeg: expect.closeTo(90),
    });
  });
});

describe('when the location setting is turned off during a drive', () => {
  async function turnLocationOff() {
    const app = await startTestDrive();
    app.device.isLocationEnabled.set(false);
    await flushPromises();
    return app;
  }

  test('access counts as denied', async () => {
    const { store } = await turnLocationOff();
    expect(selectLocationAccess(store.getState())).toBe('denied');
  });

  test('the last fix is discarded', async () => {
    const { store } = await turnLocationOff();
    expect(selectFix(store.getState())).toBeNull();
  });

  test('the ongoing notification says so', async () => {
    const { device } = await turnLocationOff();
    expect(device.driveNotification?.title).toBe('Location is off');
  });

  test('guidance resumes once it is on again', async () => {
    const app = await turnLocationOff();
    app.device.isLocationEnabled.set(true);
    await driveAlong(app, '0,0 0,200');
    expect(app.device.driveNotification?.title).toBe('800 m');
  });
});
