import {
  HOME,
  restartApp,
  startSignedInApp,
} from '../../../../dev/testing/sessionActions';
import { selectSavedPlaces } from '../savedPlacesSlice';

test('saved places are available after an offline restart', async () => {
  const app = await startSignedInApp();
  app.device.isOnline.set(false);

  const { store } = await restartApp(app);

  expect(selectSavedPlaces(store.getState())).toEqual([HOME]);
});
