import {
  flushPromises,
  startTestApp,
  type TestApp,
} from '../../../../dev/testing/startTestApp';
import {
  serveAccount,
  signInTestUser,
} from '../../../../dev/testing/testAccount';
import { api } from '../../../services/api.generated';
import { signOut } from '../sessionThunks';

/** Serves one pass for each expiry date, and has the app fetch them. */
async function servePasses(
  { server, store }: TestApp,
  ...expiryDates: (string | null)[]
) {
  const passes = expiryDates.map((validUntil, index) => ({
    id: `pass-${index}`,
    label: 'Carpool',
    validUntil,
  }));
  server.respondTo('GET /passes', () => ({ passes }));
  store.dispatch(api.util.invalidateTags(['passes']));
  await flushPromises();
}

async function startAppWithPass(validUntil: string | null) {
  const app = await startTestApp();
  app.device.timeMs = Date.parse('2027-06-01T12:00');
  serveAccount(app.server);
  await signInTestUser(app);
  await servePasses(app, validUntil);
  return app;
}

const listReminders = ({ device }: TestApp) => [
  ...device.scheduledNotifications.values(),
];

test('a pass has a reminder a week before its last day and on that day', async () => {
  const app = await startAppWithPass('2027-06-30');

  expect(listReminders(app)).toMatchObject([
    {
      title: 'Carpool expires in 7 days',
      timeMs: Date.parse('2027-06-23T09:00'),
    },
    { title: 'Carpool expires today', timeMs: Date.parse('2027-06-30T09:00') },
  ]);
});

test('a reminder whose time has passed is not scheduled', async () => {
  const app = await startAppWithPass('2027-06-03');

  expect(listReminders(app)).toMatchObject([
    { title: 'Carpool expires today' },
  ]);
});

test('a pass without an expiry has no reminder', async () => {
  expect(listReminders(await startAppWithPass(null))).toEqual([]);
});

test('renewal moves the reminders', async () => {
  const app = await startAppWithPass('2027-06-30');

  await servePasses(app, '2027-07-30');

  expect(listReminders(app)).toMatchObject([
    { timeMs: Date.parse('2027-07-23T09:00') },
    { timeMs: Date.parse('2027-07-30T09:00') },
  ]);
});

test('deletion cancels the pass’s reminders and no other notification', async () => {
  const app = await startAppWithPass('2027-06-30');
  await app.adapters.notifications.schedule(
    'other',
    { title: 'Other', body: '' },
    Date.parse('2027-07-01')
  );

  await servePasses(app);

  expect(listReminders(app)).toMatchObject([{ title: 'Other' }]);
});

test('sign-out cancels the reminders', async () => {
  const app = await startAppWithPass('2027-06-30');

  await app.store.dispatch(signOut());
  await flushPromises();

  expect(listReminders(app)).toEqual([]);
});
