import {
  advanceClock,
  START,
  startNorthboundDrive,
} from '../../../../dev/testing/alertActions';
import {
  startTestApp,
  type TestApp,
} from '../../../../dev/testing/startTestApp';
import { MINUTE_MS } from '../../../helpers/units';
import { endDrive } from '../../driving/driveThunks';
import { passengerDeclared } from '../reporting/passengerSlice';
import { selectIsReportingLocked } from '../reporting/speedLock';

let app: TestApp;

function isLockedAt(speedKph: number | null): boolean {
  app.device.emitFix({
    ...START,
    speedMps: speedKph === null ? null : speedKph / 3.6,
  });
  return selectIsReportingLocked(app.store.getState());
}

const declarePassenger = () =>
  app.store.dispatch(passengerDeclared(app.device.timeMs));

beforeEach(async () => {
  app = await startTestApp();
});

test.each([
  { speedKph: 10, expected: false },
  { speedKph: 10.1, expected: true },
])('at $speedKph km/h, the lock is $expected', ({ speedKph, expected }) => {
  expect(isLockedAt(speedKph)).toBe(expected);
});

test('an unknown speed does not open the lock', () => {
  app.device.emitFix({ ...START, speedMps: 20 });

  expect(isLockedAt(null)).toBe(true);
});

test.each([
  { minutes: 29, expected: false },
  { minutes: 30, expected: true },
])(
  '$minutes min after the passenger flag without a trip, the lock is $expected',
  async ({ minutes, expected }) => {
    declarePassenger();
    await advanceClock(app, minutes * MINUTE_MS);

    expect(isLockedAt(60)).toBe(expected);
  }
);

test('the passenger flag lasts through a long trip', async () => {
  declarePassenger();
  startNorthboundDrive(app);
  await advanceClock(app, 45 * MINUTE_MS);

  expect(isLockedAt(60)).toBe(false);
});

test('the passenger flag ends with the trip', () => {
  startNorthboundDrive(app);
  declarePassenger();
  app.store.dispatch(endDrive());

  expect(isLockedAt(60)).toBe(true);
});
