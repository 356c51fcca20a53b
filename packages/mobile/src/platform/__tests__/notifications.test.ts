import { setPlatform } from '../../../dev/testing/native/nativeMocks';
import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  type NotificationSettings,
} from '@notifee/react-native';
import { createLocalPushGateway } from '../notifications/localPushGateway';
import { createNotifications } from '../notifications/notifications';

const TEXT = { title: 'Leave for <Bed> & Breakfast', body: 'Arrive at 08:30' };
const notifeeMock = jest.mocked(notifee);
const getDisplayedNotification = () =>
  notifeeMock.displayNotification.mock.lastCall?.[0];

test.each([
  ['android', 'Leave for &lt;Bed> &amp; Breakfast'],
  ['ios', TEXT.title],
] as const)(
  'a place name stays text on %s',
  async (platform, expectedTitle) => {
    setPlatform(platform);
    await createNotifications().show('trip', TEXT);
    expect(getDisplayedNotification()?.title).toBe(expectedTitle);
  }
);

test('a notification is posted to a channel that exists', async () => {
  await createNotifications().show('alert', TEXT);
  expect(notifee.createChannel).toHaveBeenCalledWith(
    expect.objectContaining({
      id: getDisplayedNotification()?.android?.channelId,
      name: 'Road alerts',
    })
  );
});

test.each([
  ['ENABLED', 'SET_EXACT_AND_ALLOW_WHILE_IDLE'],
  ['DISABLED', 'SET_AND_ALLOW_WHILE_IDLE'],
] as const)(
  'with exact alarms %s, a reminder uses %s',
  async (setting, expectedType) => {
    notifeeMock.getNotificationSettings.mockResolvedValueOnce({
      android: { alarm: AndroidNotificationSetting[setting] },
    } as NotificationSettings);
    await createNotifications().schedule('trip', TEXT, 5000);
    expect(notifeeMock.createTriggerNotification.mock.lastCall).toMatchObject([
      { id: 'trip' },
      { timestamp: 5000, alarmManager: { type: AlarmType[expectedType] } },
    ]);
  }
);

test.each([
  ['AUTHORIZED', 'granted'],
  ['DENIED', 'denied'],
] as const)('the status %s is reported as %s', async (status, expected) => {
  notifeeMock.requestPermission.mockResolvedValueOnce({
    authorizationStatus: AuthorizationStatus[status],
  } as NotificationSettings);
  expect(await createNotifications().requestPermission()).toBe(expected);
});

test('a push is shown as a notification only after registration', async () => {
  const gateway = createLocalPushGateway(createNotifications());
  await gateway.send('user', { ...TEXT, body: 'Too early' });
  await gateway.register('token');
  await gateway.send('user', TEXT);
  expect(notifeeMock.displayNotification.mock.calls).toMatchObject([[TEXT]]);
});
