import {
  buildHazard,
  buildRoute,
  buildStep,
} from '../../../../dev/fixtures/drawnRoutes';
import {
  driveAlong,
  startTestDrive,
} from '../../../../dev/testing/driveActions';
import type { Route } from '../../../services/api.generated';
import {
  selectAlertAhead,
  selectCurrentRoadName,
  selectFollowUp,
  selectLimitChange,
  selectManeuverDistanceM,
  selectRemainingDistanceM,
  selectSpeedLimit,
} from '../selectors';

const speedLimits: Route['speedLimits'] = [
  { startM: 0, endM: 200, value: 60, unit: 'kph' },
  { startM: 200, endM: 1000, value: 45, unit: 'kph' },
];

/** Drives offline, so that the route of 1 km north stays active. */
async function getStateAfter(line: string, overrides: Partial<Route> = {}) {
  const app = await startTestDrive({
    route: buildRoute('0,0 0,1000', overrides),
  });
  app.device.isOnline.set(false);
  await driveAlong(app, line);
  return app.store.getState();
}

test('the remaining distance decreases along the route', async () => {
  const state = await getStateAfter('0,0 0,100');
  expect(selectRemainingDistanceM(state)).toBeCloseTo(900, 0);
});

test('the road name is that of the step that the car is on', async () => {
  const steps = [buildStep('straight', 50, { roadName: 'Rambla' })];
  const state = await getStateAfter('0,0 0,100', { steps });
  expect(selectCurrentRoadName(state)).toBe('Rambla');
});

test('the alert ahead is the nearest one that the car has not passed', async () => {
  const hazards = [
    buildHazard('speed_bump', 50),
    buildHazard('railway_crossing', 300),
  ];
  const state = await getStateAfter('0,0 0,100', { hazards });
  expect(selectAlertAhead(state)?.kind).toBe('railway_crossing');
});

test('a limit change ahead is selected', async () => {
  const state = await getStateAfter('0,0 0,100', { speedLimits });
  expect(selectLimitChange(state)?.value).toBe(45);
});

test('the limit is unknown off the route', async () => {
  const state = await getStateAfter('0,0 110,0', { speedLimits });
  expect(selectSpeedLimit(state)).toBeNull();
});

test('a maneuver right after the next one is the follow-up', async () => {
  const steps = [buildStep('right', 500), buildStep('left', 550)];
  const state = await getStateAfter('0,0 0,10', { steps });
  expect(selectFollowUp(state)?.maneuver).toBe('left');
});

test.each([
  { northM: 30, target: 'entry', expectedM: 20 },
  { northM: 70, target: 'exit', expectedM: 40 },
])(
  'at $northM m, the distance to a roundabout counts to its $target',
  async ({ northM, expectedM }) => {
    const roundabout = { exitNumber: 2, turnDeg: 0, exitM: 110 };
    const steps = [buildStep('roundabout', 50, { roundabout })];
    const state = await getStateAfter(`0,0 0,${northM}`, { steps });
    expect(selectManeuverDistanceM(state)).toBeCloseTo(expectedM, 0);
  }
);
