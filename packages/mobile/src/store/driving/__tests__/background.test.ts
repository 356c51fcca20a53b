import { buildRoute } from '../../../../dev/fixtures/drawnRoutes';
import {
  driveAlong,
  startTestDrive,
} from '../../../../dev/testing/driveActions';
import {
  flushPromises,
  startTestApp,
  type TestApp,
} from '../../../../dev/testing/startTestApp';
import { endDrive } from '../driveThunks';

describe('in the background', () => {
  test('the ongoing notification follows the next turn', async () => {
    const app = await startTestDrive();
    app.device.isForeground.set(false);
    await driveAlong(app, '0,0 0,600');
    expect(app.device.driveNotification).toEqual({
      title: '400 m',
      body: 'Turn right.',
    });
  });

  test('the ongoing notification withdraws the turn off the route', async () => {
    const app = await startTestDrive();
    app.device.isOnline.set(false);
    await driveAlong(app, '0,0 110,0');
    expect(app.device.driveNotification?.title).toBe('Off route');
  });

  test.each([
    ['arrival', (app: TestApp) => driveAlong(app, '0,0 0,200')],
    ['End', async (app: TestApp) => app.store.dispatch(endDrive())],
  ])(
    '%s stops the location watch, the service and the socket',
    async (_, finishDrive) => {
      const close = jest.fn();
      const socket = Object.assign(new EventTarget(), {
        readyState: 0,
        close,
      }) as unknown as WebSocket;
      const app = await startTestApp({ openSocket: () => socket });
      const listRunning = () => [
        app.device.positionWatchers.size > 0,
        app.device.driveNotification !== null,
        close.mock.calls.length === 0,
      ];
      await startTestDrive({ app, route: buildRoute('0,0 0,200') });
      app.device.isForeground.set(false);
      await flushPromises();
      expect(listRunning()).toEqual([true, true, true]);

      await finishDrive(app);
      await flushPromises();
      expect(listRunning()).toEqual([false, false, false]);
    }
  );
});

test('a second drive starts the service again', async () => {
  const app = await startTestDrive();
  app.store.dispatch(endDrive());
  const start = jest.spyOn(app.adapters.backgroundDrive, 'start');
  await startTestDrive({ app });
  expect(start).toHaveBeenCalledTimes(1);
});
