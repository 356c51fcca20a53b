import { Failure } from '../../../../dev/testing/FixedJsonServer';
import { startSignedInApp } from '../../../../dev/testing/sessionActions';
import { flushPromises } from '../../../../dev/testing/startTestApp';
import { tokenRejected } from '../../../services/baseApi';
import { selectIsSignedIn } from '../sessionSlice';
import { deleteAccount } from '../sessionThunks';

test('a deletion is confirmed when its socket closes before its response', async () => {
  const { store, server } = await startSignedInApp();
  server.respondTo('DELETE /me', async () => {
    store.dispatch(tokenRejected());
    await flushPromises();
    return { status: 'pending' };
  });

  await store.dispatch(deleteAccount());
  await flushPromises();

  expect(store.getState().toast.current?.text).toMatch(/being deleted/);
});

test('a failed account deletion keeps the session', async () => {
  const { store, server } = await startSignedInApp();
  server.respondTo('DELETE /me', () => new Failure(503, 'service_unavailable'));

  await expect(store.dispatch(deleteAccount())).rejects.toMatchObject({
    status: 503,
  });

  expect(selectIsSignedIn(store.getState())).toBe(true);
});
