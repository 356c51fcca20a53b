// Renders the whole app, past onboarding, for component tests.

import { act, render } from '@testing-library/react-native';
import { App } from '../../App';
import { preferencesChanged } from '../../src/store/preferencesSlice';
import { DEMO_POSES } from '../device/demoPoses';
import {
  flushPromises,
  startTestApp,
  type TestApp,
  type TestAppOptions,
} from './startTestApp';

/** Opens on Map, with the car parked in Pocitos. */
export async function renderApp(options?: TestAppOptions): Promise<TestApp> {
  const app = await startTestApp(options);
  app.store.dispatch(preferencesChanged({ hasCompletedOnboarding: true }));
  const { lat, lng } = DEMO_POSES.pocitos;
  app.device.emitFix({ lat, lng });
  render(<App adapters={app.adapters} store={app.store} />);
  await act(flushPromises);
  return app;
}
