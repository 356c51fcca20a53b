import { buildRoute, toPosition } from '../../../../dev/fixtures/drawnRoutes';
import {
  driveAlong,
  startTestDrive,
} from '../../../../dev/testing/driveActions';
import {
  startTestApp,
  type TestApp,
} from '../../../../dev/testing/startTestApp';
import { TEST_USER } from '../../../../dev/testing/testAccount';
import { measureDistanceM } from '../../../guidance/geometry';
import type { ProbeBatch } from '../../../services/api.generated';
import { signedIn } from '../../account/sessionSlice';

const setSharing = ({ store }: TestApp, shareLocation: boolean) =>
  store.dispatch(
    signedIn({ token: 'token', user: { ...TEST_USER, shareLocation } })
  );

async function startDriveWithSharing(shareLocation: boolean) {
  const app = await startTestApp();
  setSharing(app, shareLocation);
  return startTestDrive({ app, route: buildRoute('0,0 0,2000') });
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
