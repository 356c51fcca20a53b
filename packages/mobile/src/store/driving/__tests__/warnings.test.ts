import { listParkedFixes } from '../../../../dev/fixtures/drawnFixes';
import { buildHazard, toPosition } from '../../../../dev/fixtures/drawnRoutes';
import { buildReport } from '../../../../dev/fixtures/reports';
import {
  buildTurnRoute,
  driveAlong,
  emitFixes,
  startTestDrive,
} from '../../../../dev/testing/driveActions';
import { endDrive } from '../driveThunks';
import { selectPassedReport } from '../guidanceSlice';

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

test('speeding vibrates the phone', async () => {
  const app = await startTestDrive({
    route: buildTurnRoute({
      speedLimits: [{ startM: 0, endM: 1000, value: 30, unit: 'kph' }],
    }),
  });
  await driveAlong(app, '0,0 0,100');
  expect(app.device.haptics).toEqual(['warning']);
});

test.each([
  { elapsedS: 30, expectedId: 'report-1' },
  { elapsedS: 31, expectedId: undefined },
])(
  '$elapsedS s after passing a report, "Still there?" asks about $expectedId',
  async ({ elapsedS, expectedId }) => {
    const report = buildReport({ ...toPosition('0,45'), headingDeg: 0 });
    const app = await startTestDrive({
      route: buildTurnRoute({ reports: [report] }),
    });
    await driveAlong(app, '0,0 0,50');
    await emitFixes(app, listParkedFixes('0,50', elapsedS));
    expect(selectPassedReport(app.store.getState())?.id).toBe(expectedId);
  }
);
