import fc from 'fast-check';
import demoRoutes from '../../../dev/fixtures/guidanceRoutes.json';
import { GuidanceReplay } from '../../../dev/testing/guidance/GuidanceReplay';
import { createRandom } from '../../../dev/testing/guidance/random';
import { simulateDrive } from '../../../dev/testing/guidance/simulateDrive';
import type { Route } from '../../services/api.generated';
import { isArrivalStep } from '../course';
import { decodePath, getPointAt } from '../geometry';

const routes = demoRoutes.routes as unknown as Route[];

function replayDrive(
  route: Route,
  seed: number,
  noiseM: number,
  hasGaps: boolean
) {
  const path = decodePath(route.geometry);
  const pins = route.steps
    .filter(isArrivalStep)
    .map(step => getPointAt(path, step.startM));
  const replay = new GuidanceReplay(route, { pins });
  const samples = simulateDrive(replay.course, createRandom(seed), {
    noiseM,
    hasGaps,
  });
  const offsetsM = samples.map(
    ({ fix }) => replay.feedFixes([fix]).state.tracking.offsetM
  );
  return { replay, samples, offsetsM };
}

function assertOnDrives(
  checkDrive: (drive: ReturnType<typeof replayDrive>) => void,
  { hasGaps = true } = {}
) {
  fc.assert(
    fc.property(
      fc.nat(routes.length - 1),
      fc.noShrink(fc.nat()),
      fc.integer({ min: 5, max: 15 }),
      (routeIndex, seed, noiseM) =>
        checkDrive(replayDrive(routes[routeIndex]!, seed, noiseM, hasGaps))
    ),
    { seed: 1, numRuns: 12 }
  );
}

test('progress never runs backward', () => {
  assertOnDrives(({ offsetsM }) => {
    expect(offsetsM).toEqual(
      [...offsetsM].sort((first, second) => first - second)
    );
  });
});

test('no drive along the route is rerouted', () => {
  assertOnDrives(({ replay }) => {
    expect(replay.listEvents('offRoute')).toEqual([]);
  });
});

test('every drive arrives once, at its destination', () => {
  assertOnDrives(({ replay, samples }) => {
    const [arrival, ...others] = replay.listEvents('arrived');
    expect(others).toEqual([]);
    expect(
      replay.course.path.lengthM - samples[arrival!.timeMs / 1000]!.offsetM
    ).toBeLessThan(80);
  });
});

test('no prompt plays twice', () => {
  assertOnDrives(({ replay }) => {
    const prompts = replay
      .listEvents('prompt')
      .map(({ prompt }) => `${prompt.step.startM} ${prompt.stage}`);
    expect(prompts).toEqual([...new Set(prompts)]);
  });
});

test('every maneuver is spoken at least 2 s before the car reaches it', () => {
  assertOnDrives(
    ({ replay, samples }) => {
      const spokenInTime = replay
        .listEvents('prompt')
        .flatMap(({ prompt, timeMs }) =>
          [prompt.step, prompt.followUp].filter(
            step => step && samples[timeMs / 1000 + 2]!.offsetM <= step.startM
          )
        );
      const turns = replay.course.maneuvers.filter(
        step => !isArrivalStep(step)
      );
      expect(turns.filter(step => !spokenInTime.includes(step))).toEqual([]);
    },
    { hasGaps: false }
  );
});
