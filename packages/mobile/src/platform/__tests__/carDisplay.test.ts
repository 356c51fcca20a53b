import { setPlatform } from '../../../dev/testing/native/nativeMocks';
import { ManeuverType, TurnType } from '@iternio/react-native-auto-play';
import { Image, type ImageResolvedAssetSource } from 'react-native';
import { buildPlace, buildStep } from '../../../dev/fixtures/drawnRoutes';
import {
  buildTurnRoute,
  respondWithRoutes,
} from '../../../dev/testing/driveActions';
import {
  getAutoPlayMethod,
  setCarConnected,
} from '../../../dev/testing/native/autoPlayMock';
import {
  emitPositions,
  startNativeApp,
  startNativeDrive,
} from '../../../dev/testing/native/startNativeApp';
import { listFixesAlong } from '../../../dev/fixtures/drawnFixes';
import { flushPromises, type TestApp } from '../../../dev/testing/startTestApp';
import { selectIsDriving } from '../../store/driving/driveSlice';
import { recentPlaceAdded } from '../../store/planning/recentPlacesSlice';
import { preferencesChanged } from '../../store/preferencesSlice';

const LANE_ROUTE = buildTurnRoute({
  steps: [
    buildStep('right', 450, {
      lanes: [
        { indications: ['straight'], valid: false, validIndication: null },
        {
          indications: ['straight', 'right'],
          valid: true,
          validIndication: 'right',
        },
      ],
    }),
  ],
});

const getLastArgument = (methodName: string) =>
  getAutoPlayMethod(methodName).mock.lastCall.at(-1);
const getManeuver = () => getLastArgument('MapTemplate.updateManeuvers')[0];
const getListSections = () =>
  getLastArgument('ListTemplate.createListTemplate').sections;

async function pressButton(title: string): Promise<void> {
  getLastArgument('AutoPlay.setTemplateHeaderActions')
    .find((button: { title: string }) => button.title === title)
    .onPress();
  await flushPromises();
}

async function startConnectedApp(): Promise<TestApp> {
  const app = await startNativeApp();
  setCarConnected(true);
  await flushPromises();
  return app;
}

beforeEach(() => {
  jest
    .spyOn(Image, 'resolveAssetSource')
    .mockImplementation(source => source as ImageResolvedAssetSource);
});

describe.each(['ios', 'android'] as const)('on %s', platform => {
  beforeEach(() => setPlatform(platform));

  test('a recent place in the list starts a drive', async () => {
    const app = await startConnectedApp();
    app.store.dispatch(recentPlaceAdded(buildPlace('Office', '5000,1000')));
    respondWithRoutes(app, buildTurnRoute());
    await pressButton('Where to?');
    getListSections()[0].items[0].onPress();
    await flushPromises();
    expect(
      getLastArgument('MapTemplate.startNavigation').routeChoice.steps[1].name
    ).toBe('Office');
  });

  test('End ends the drive on the phone and in the car', async () => {
    const app = await startConnectedApp();
    await startNativeDrive(app);
    await pressButton('End');
    expect(selectIsDriving(app.store.getState())).toBe(false);
    expect(getAutoPlayMethod('MapTemplate.stopNavigation')).toHaveBeenCalled();
  });
});

test('a car that connects during a drive shows the next maneuver', async () => {
  await startNativeDrive(await startNativeApp());
  setCarConnected(true);
  await flushPromises();
  expect(getManeuver()).toMatchObject({
    maneuverType: ManeuverType.Turn,
    turnType: TurnType.NormalRight,
    attributedInstructionVariants: [{ text: 'Turn right.' }],
    travelEstimates: { distanceRemaining: { value: 1, unit: 'kilometers' } },
  });
});

test('the trip estimate falls without restarting the car’s navigation', async () => {
  const app = await startConnectedApp();
  await startNativeDrive(app);
  await emitPositions(app, listFixesAlong('0,0 0,200', 20));
  expect(
    getLastArgument('MapTemplate.updateTravelEstimates')[0].travelEstimates
  ).toMatchObject({
    distanceRemaining: { value: 5.8, unit: 'kilometers' },
    timeRemaining: { seconds: expect.closeTo(580, -1) },
  });
  expect(
    getAutoPlayMethod('MapTemplate.startNavigation')
  ).toHaveBeenCalledTimes(1);
});

test('a maneuver gets a new id when its lanes appear, so that CarPlay redraws it', async () => {
  const app = await startConnectedApp();
  await startNativeDrive(app, LANE_ROUTE);
  const idWithoutLanes = getManeuver().id;
  await emitPositions(app, listFixesAlong('0,0 0,100', 20));
  expect(getManeuver().id).not.toBe(idWithoutLanes);
});

test.each([
  ['ios', [undefined, true]],
  ['android', [false, true]],
] as const)(
  'on %s only the route’s lane is preferred',
  async (platform, expected) => {
    setPlatform(platform);
    const app = await startConnectedApp();
    await startNativeDrive(app, LANE_ROUTE);
    await emitPositions(app, listFixesAlong('0,0 0,100', 20));
    const lanes: { isPreferred?: boolean }[] =
      getManeuver().linkedLaneGuidance.lanes;
    expect(lanes.map(lane => lane.isPreferred)).toEqual(expected);
  }
);

test('a list without places says so', async () => {
  await startConnectedApp();
  await pressButton('Where to?');
  expect(getListSections()).toMatchObject([
    { items: [{ title: { text: 'No places yet' } }] },
  ]);
});

test.each([
  ['the car’s own navigation ends the drive', true],
  ['unplugging the phone keeps the drive', false],
])('%s', async (_, isConnected) => {
  const app = await startConnectedApp();
  await startNativeDrive(app);
  if (!isConnected) setCarConnected(false);
  getLastArgument('MapTemplate.createMapTemplate').onStopNavigation();
  expect(selectIsDriving(app.store.getState())).toBe(!isConnected);
});

test('turning the car display off removes its guidance and buttons', async () => {
  const app = await startConnectedApp();
  await startNativeDrive(app);
  app.store.dispatch(preferencesChanged({ carDisplay: false }));
  expect(getAutoPlayMethod('MapTemplate.stopNavigation')).toHaveBeenCalled();
  expect(getLastArgument('AutoPlay.setTemplateHeaderActions')).toBeUndefined();
});
