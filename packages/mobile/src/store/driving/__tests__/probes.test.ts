import {
  buildPlace,
  buildRoute,
  buildStep,
  toPosition,
} from '../../../../dev/fixtures/drawnRoutes';
import {
  driveAlong,
  emitFixes,
  respondWithRoutes,
  startTestDrive,
} from '../../../../dev/testing/driveActions';
import { listFixesAlong } from '../../../../dev/fixtures/drawnFixes';
import {
  startTestApp,
  type TestApp,
} from '../../../../dev/testing/startTestApp';
import { TEST_USER } from '../../../../dev/testing/testAccount';
import { measureDistanceM } from '../../../guidance/geometry';
import type { ProbeBatch } from '../../../services/api.generated';
import { signedIn } from '../../account/sessionSlice';
import { changeDriveItinerary, type DriveStart } from '../driveThunks';

const setSharing = ({ store }: TestApp, shareLocation: boolean) =>
  store.dispatch(
    signedIn({ token: 'token', user: { ...TEST_USER, shareLocation } })
  );

async function startDriveWithSharing(
  shareLocation: boolean,
  overrides: Partial<DriveStart> = {}
) {
  const app = await startTestApp();
  setSharing(app, shareLocation);
  return startTestDrive({ app, route: buildRoute('0,0 0,2000'), ...overrides });
}

const listUploadedOffsetsM = ({ server }: TestApp) =>
  server
    .listRequests('POST /traffic/probes')
    .flatMap(({ body }) => (body as ProbeBatch).fixes)
    .map(fix => Math.round(measureDistanceM(toPosition('0,0'), fix)));

test('fixes are uploaded, except within 300 m of the origin and the destination', async () => {
  const app = await startDriveWithSharing(true);
  await driveAlong(app, '0,5 0,1995');
  const offsetsM = listUploadedOffsetsM(app);
  expect(offsetsM.length).toBeGreaterThan(130);
  expect(offsetsM.filter(offsetM => offsetM <= 300 || offsetM >= 1700)).toEqual(
    []
  );
});

test('nothing is uploaded without consent', async () => {
  const app = await startDriveWithSharing(false);
  await driveAlong(app, '0,0 0,1000');
  expect(listUploadedOffsetsM(app)).toEqual([]);
});

test('withdrawing consent discards the fixes not yet uploaded', async () => {
  const app = await startDriveWithSharing(true);
  await driveAlong(app, '0,0 0,500');
  setSharing(app, false);
  setSharing(app, true);
  await driveAlong(app, '0,510 0,900');
  expect(listUploadedOffsetsM(app)[0]).toBe(510);
});

describe('the 300 m around a reached stop that a reroute dropped stay private', () => {
  async function rerouteAtStop(shareLocation: boolean) {
    const app = await startDriveWithSharing(shareLocation, {
      route: buildRoute('0,0 0,2000', {
        steps: [buildStep('arrive_stop', 500)],
      }),
      stops: [buildPlace('Clinic', '0,500')],
    });
    await driveAlong(app, '0,10 0,510', 20);
    respondWithRoutes(app, buildRoute('0,510 0,2000'));
    await app.store.dispatch(changeDriveItinerary({}));
    return app;
  }

  test('as the drive continues', async () => {
    const app = await rerouteAtStop(true);
    await driveAlong(app, '0,530 0,1330', 20);
    expect(listUploadedOffsetsM(app)[0]).toBe(810);
  });

  test('after a restart', async () => {
    const { adapters, device, stop } = await rerouteAtStop(true);
    await adapters.secureStorage.writeToken('token');
    await stop();
    const app = await startTestApp({ device });
    await driveAlong(app, '0,530 0,1330', 20);
    expect(listUploadedOffsetsM(app)[0]).toBe(810);
  });

  test('when sharing is turned on afterward', async () => {
    const app = await rerouteAtStop(false);
    setSharing(app, true);
    await driveAlong(app, '0,530 0,1330', 20);
    expect(listUploadedOffsetsM(app)[0]).toBe(810);
  });
});

test('the 300 m around the phone’s position at Go stay private with another origin', async () => {
  const app = await startDriveWithSharing(true, {
    origin: toPosition('0,-1000'),
  });
  await driveAlong(app, '0,10 0,710', 20);
  expect(listUploadedOffsetsM(app)[0]).toBe(310);
});

test.each([
  { accuracyM: 30, expected: true },
  { accuracyM: 31, expected: false },
])(
  'fixes with an accuracy of $accuracyM m are uploaded: $expected',
  async ({ accuracyM, expected }) => {
    const app = await startDriveWithSharing(true);
    await emitFixes(
      app,
      listFixesAlong('0,0 0,800', 20).map(fix => ({ ...fix, accuracyM }))
    );
    expect(listUploadedOffsetsM(app).length > 0).toBe(expected);
  }
);

test('a batch starts with the last fix of the previous one', async () => {
  const app = await startDriveWithSharing(true);
  await driveAlong(app, '0,0 0,1200', 20);
  expect(
    listUploadedOffsetsM(app).filter(offsetM => offsetM === 600)
  ).toHaveLength(2);
});
