import {
  nativeModules,
  setPlatform,
} from '../../../dev/testing/native/nativeMocks';
import notifee, { AndroidForegroundServiceType } from '@notifee/react-native';
import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { setDisplayVisible } from '../../../dev/testing/native/autoPlayMock';
import {
  emitPositions,
  startNativeApp,
  startNativeDrive,
} from '../../../dev/testing/native/startNativeApp';
import { listFixesAlong } from '../../../dev/fixtures/drawnFixes';
import { flushPromises } from '../../../dev/testing/startTestApp';
import { endDrive } from '../../store/driving/driveThunks';
import { createBackgroundDrive } from '../backgroundDrive';

const { MediaControl, RNCGeolocation, TextToSpeech } = nativeModules;
const NEXT_TURN = { title: '200 m', body: 'Turn right.' };

beforeEach(() => {
  setPlatform('android');
  TextToSpeech.voices.mockResolvedValue([]);
});

test('a drive speaks', async () => {
  await startNativeDrive(await startNativeApp());
  expect(TextToSpeech.speak).toHaveBeenCalled();
});

test.each(['android', 'ios'] as const)(
  'a drive keeps the screen awake on %s',
  async platform => {
    setPlatform(platform);
    await startNativeDrive(await startNativeApp());
    expect(activateKeepAwake).toHaveBeenCalled();
  }
);

test('a drive starts the location service', async () => {
  await startNativeDrive(await startNativeApp());
  expect(
    jest.mocked(notifee.displayNotification).mock.lastCall?.[0]
  ).toMatchObject({
    body: 'Turn right.',
    android: {
      asForegroundService: true,
      foregroundServiceTypes: [
        AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION,
      ],
    },
  });
});

test('in the background, positions keep updating the next turn', async () => {
  const app = await startNativeApp();
  await startNativeDrive(app);
  setDisplayVisible('phone', false);
  await emitPositions(app, listFixesAlong('0,0 0,200', 20));
  expect(RNCGeolocation.stopObserving).not.toHaveBeenCalled();
  expect(notifee.displayNotification).toHaveBeenLastCalledWith(
    expect.objectContaining({ title: '800 m' })
  );
});

test('ending a drive in the background stops everything', async () => {
  const app = await startNativeApp();
  await startNativeDrive(app);
  setDisplayVisible('phone', false);
  app.store.dispatch(endDrive());
  await flushPromises();
  expect(RNCGeolocation.stopObserving).toHaveBeenCalled();
  expect(notifee.stopForegroundService).toHaveBeenCalled();
  expect(deactivateKeepAwake).toHaveBeenCalled();
  expect(TextToSpeech.stop).toHaveBeenCalled();
  expect(MediaControl.setDucking).toHaveBeenLastCalledWith(false);
});

test('the position watch continues while only the car’s display is visible', async () => {
  await startNativeApp();
  setDisplayVisible('car', true);
  setDisplayVisible('phone', false);
  await flushPromises();
  expect(RNCGeolocation.stopObserving).not.toHaveBeenCalled();
  setDisplayVisible('car', false);
  await flushPromises();
  expect(RNCGeolocation.stopObserving).toHaveBeenCalled();
});

test('iOS posts no notification for the next turn', async () => {
  setPlatform('ios');
  await startNativeDrive(await startNativeApp());
  expect(notifee.displayNotification).not.toHaveBeenCalled();
});

test('the service waits until the app is visible on the phone', async () => {
  setDisplayVisible('phone', false);
  setDisplayVisible('car', true);
  const backgroundDrive = createBackgroundDrive();
  await backgroundDrive.start(NEXT_TURN);
  await backgroundDrive.update(NEXT_TURN);
  expect(notifee.displayNotification).not.toHaveBeenCalled();
  setDisplayVisible('phone', true);
  await flushPromises();
  expect(notifee.displayNotification).toHaveBeenCalledTimes(1);
});

test('a pending update cannot restart a stopped service', async () => {
  const backgroundDrive = createBackgroundDrive();
  await backgroundDrive.start(NEXT_TURN);
  await Promise.all([
    backgroundDrive.update(NEXT_TURN),
    backgroundDrive.stop(),
  ]);
  const { displayNotification, stopForegroundService } = jest.mocked(notifee);
  expect(stopForegroundService.mock.invocationCallOrder[0]).toBeGreaterThan(
    Math.max(...displayNotification.mock.invocationCallOrder)
  );
});
