import { Failure } from '../../../../dev/testing/FixedJsonServer';
import { startSignedInApp } from '../../../../dev/testing/sessionActions';
import { savePass } from '../passes/savePass';

const PASS_INPUT = { kind: 'hov', region: 'UY', label: 'Carpool' } as const;

test.each([
  { passId: undefined, endpoint: 'POST /passes' },
  { passId: 'pass1', endpoint: 'PUT /passes/pass1' },
])(
  'saving with passId $passId sends $endpoint',
  async ({ passId, endpoint }) => {
    const { server, store } = await startSignedInApp();
    server.respondTo(endpoint, () => PASS_INPUT);

    await store.dispatch(savePass(PASS_INPUT, passId));

    expect(server.listRequests(endpoint)).toMatchObject([{ body: PASS_INPUT }]);
  }
);

test('a refused save rejects with the error', async () => {
  const { server, store } = await startSignedInApp();
  server.respondTo('POST /passes', () => new Failure(422, 'limit_reached'));

  await expect(store.dispatch(savePass(PASS_INPUT))).rejects.toMatchObject({
    code: 'limit_reached',
  });
});
