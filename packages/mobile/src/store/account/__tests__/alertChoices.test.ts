import { startTestApp } from '../../../../dev/testing/startTestApp';
import { preferencesChanged } from '../../preferencesSlice';
import { setAlertTypeEnabled } from '../settings/alertChoices';

test('enabling one camera type leaves the other one off', async () => {
  const { store } = await startTestApp();
  store.dispatch(preferencesChanged({ cameraAlerts: false }));

  store.dispatch(setAlertTypeEnabled('camera_speed', true));

  expect(store.getState().preferences).toMatchObject({
    cameraAlerts: true,
    disabledAlertTypes: ['camera_redlight'],
  });
});

test('disabling one camera type leaves the other one on', async () => {
  const { store } = await startTestApp();

  store.dispatch(setAlertTypeEnabled('camera_speed', false));

  expect(store.getState().preferences).toMatchObject({
    cameraAlerts: true,
    disabledAlertTypes: ['camera_speed'],
  });
});
