import { buildPlace } from '../../../../dev/fixtures/drawnRoutes';
import {
  startTestApp,
  type TestApp,
} from '../../../../dev/testing/startTestApp';
import { historyDeleted, signedOut } from '../../appEvents';
import {
  MAX_RECENT_PLACE_COUNT,
  recentPlaceAdded,
  selectRecentPlaces,
} from '../recentPlacesSlice';

async function startAndVisit(numbers: number[]): Promise<TestApp> {
  const app = await startTestApp();
  for (const number of numbers) {
    const place = buildPlace(`Place ${number}`, `0,${number * 100}`);
    app.store.dispatch(recentPlaceAdded(place));
  }
  return app;
}

const listNames = ({ store }: TestApp) =>
  selectRecentPlaces(store.getState()).map(({ name }) => name);

test('a place that is chosen again moves to the top', async () => {
  const app = await startAndVisit([1, 2, 1]);

  expect(listNames(app)).toEqual(['Place 1', 'Place 2']);
});

test('the oldest place leaves a full list', async () => {
  const app = await startAndVisit([
    ...Array(MAX_RECENT_PLACE_COUNT + 1).keys(),
  ]);

  expect(listNames(app).at(-1)).toBe('Place 1');
});

test('recent places survive a restart', async () => {
  const app = await startAndVisit([1]);
  await app.stop();

  const restartedApp = await startTestApp({ device: app.device });

  expect(listNames(restartedApp)).toEqual(['Place 1']);
});

test.each([historyDeleted(), signedOut({ reason: 'requested' })])(
  '$type clears recent places',
  async action => {
    const app = await startAndVisit([1]);

    app.store.dispatch(action);

    expect(listNames(app)).toEqual([]);
  }
);
