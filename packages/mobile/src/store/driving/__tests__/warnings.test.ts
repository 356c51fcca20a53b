import { buildHazard } from '../../../../dev/fixtures/drawnRoutes';
import {
  buildTurnRoute,
  driveAlong,
  startTestDrive,
} from '../../../../dev/testing/driveActions';
import { endDrive } from '../driveThunks';

test.each([
  { isForeground: false, expected: ['Speed bump in 500 m'] },
  { isForeground: true, expected: [] },
])(
  'an alert notifies $expected when isForeground is $isForeground',
  async ({ isForeground, expected }) => {
    const app = await startTestDrive({
      route: buildTurnRoute({ hazards: [buildHazard('speed_bump', 600)] }),
    });
    app.device.isForeground.set(isForeground);
    await driveAlong(app, '0,0 0,200');
    expect(app.device.notifications.map(({ title }) => title)).toEqual(
      expected
    );
  }
);

test('the end of a drive withdraws its alert notification', async () => {
  const app = await startTestDrive({
    route: buildTurnRoute({ hazards: [buildHazard('speed_bump', 600)] }),
  });
  const show = jest.spyOn(app.adapters.notifications, 'show');
  const cancel = jest.spyOn(app.adapters.notifications, 'cancel');
  app.device.isForeground.set(false);
  await driveAlong(app, '0,0 0,200');
  app.store.dispatch(endDrive());
  expect(cancel).toHaveBeenCalledWith(show.mock.lastCall![0]);
});

test('an alert vibrates the phone', async () => {
  const { device } = await startTestDrive({
    route: buildTurnRoute({ hazards: [buildHazard('speed_bump', 300)] }),
  });
  expect(device.haptics).toEqual(['warning']);
});
