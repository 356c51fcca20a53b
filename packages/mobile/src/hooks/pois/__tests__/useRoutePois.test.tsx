import { act, renderHook, waitFor } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { buildPoi } from '../../../../dev/fixtures/pois';
import {
  driveAlong,
  startTestDrive,
} from '../../../../dev/testing/driveActions';
import { Failure } from '../../../../dev/testing/FixedJsonServer';
import { useRoutePois } from '../useRoutePois';

async function renderOnDrive() {
  const app = await startTestDrive();
  app.server.respondTo('GET /poi', () => ({
    pois: [
      buildPoi('near', { distanceAheadM: 200 }),
      buildPoi('far', { distanceAheadM: 5000 }),
    ],
  }));
  const { result } = renderHook(() => useRoutePois('fuel'), {
    wrapper: ({ children }) => (
      <Provider store={app.store}>{children}</Provider>
    ),
  });
  await waitFor(() => expect(result.current.pois).toHaveLength(2));
  return { app, result };
}

test('a station leaves the list once the car has passed it', async () => {
  const { app, result } = await renderOnDrive();

  await act(() => driveAlong(app, '0,0 0,600', 30));

  expect(result.current.pois).toMatchObject([{ name: 'far' }]);
});

test('the last result stays when a later request fails', async () => {
  const { app, result } = await renderOnDrive();
  app.server.respondTo('GET /poi', () => new Failure());

  await act(() => driveAlong(app, '0,0 0,1000 1200,1000', 30));

  await waitFor(() =>
    expect(result.current.error).toMatchObject({ code: 'unreachable' })
  );
  expect(result.current.pois).toMatchObject([{ name: 'far' }]);
});
