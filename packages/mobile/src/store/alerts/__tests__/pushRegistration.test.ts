import { signInAs } from '../../../../dev/testing/alertActions';
import { startTestApp } from '../../../../dev/testing/startTestApp';
import { signedOut } from '../../appEvents';

test('a guest is not registered', async () => {
  const { device } = await startTestApp();

  expect(device.pushTokens).toEqual([]);
});

test('a signed-in installation registers the same token after a restart', async () => {
  const app = await startTestApp();
  await signInAs(app, 'ana');
  await app.stop();
  const { device } = await startTestApp({ device: app.device });

  expect(device.pushTokens).toEqual([expect.any(String), device.pushTokens[0]]);
});

test('the next account on the phone gets its own token', async () => {
  const app = await startTestApp();
  await signInAs(app, 'ana');
  app.store.dispatch(signedOut({ reason: 'requested' }));
  await signInAs(app, 'bruno');

  expect(new Set(app.device.pushTokens).size).toBe(2);
});
