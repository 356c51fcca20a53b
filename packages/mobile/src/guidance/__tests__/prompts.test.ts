import { buildRoute, buildStep } from '../../../dev/fixtures/drawnRoutes';
import { GuidanceReplay } from '../../../dev/testing/guidance/GuidanceReplay';
import { listFixesAlong } from '../../../dev/fixtures/drawnFixes';
import type { Route } from '../../services/api.generated';
import { createRouteCourse } from '../course';
import { findDuePrompt } from '../prompts';

const buildTurnRoute = (startNorthM = 0, overrides: Partial<Route> = {}) =>
  buildRoute(`0,${startNorthM} 0,1000 2000,1000`, {
    steps: [buildStep('right', 1000 - startNorthM)],
    ...overrides,
  });

const listStages = (replay: GuidanceReplay) =>
  replay
    .listEvents('prompt')
    .map(({ prompt }) => `${prompt.step.maneuver} ${prompt.stage}`);

test('a turn in town is spoken in advance and at the junction', () => {
  const replay = new GuidanceReplay(buildTurnRoute()).feedFixes(
    listFixesAlong('0,0 0,1000 100,1000')
  );
  expect(listStages(replay)).toEqual(['right prepare', 'right now']);
});

test('an exit is spoken between 15 and 30 s before it at 120 km/h', () => {
  const speedMps = 120 / 3.6;
  const route = buildRoute('0,0 0,5000 500,9000', {
    steps: [buildStep('exit_right', 5000)],
  });
  const replay = new GuidanceReplay(route).feedFixes(
    listFixesAlong('0,0 0,5000', speedMps)
  );
  const leadsS = replay
    .listEvents('prompt')
    .map(({ offsetM }) => (5000 - offsetM) / speedMps);
  expect(leadsS.filter(leadS => leadS >= 15 && leadS <= 30)).toHaveLength(1);
});

test.each([
  { speedKph: 65, expected: 'exit_right prepare' },
  { speedKph: 70, expected: 'exit_right early' },
])(
  'at $speedKph km/h the first prompt is $expected',
  ({ speedKph, expected }) => {
    const route = buildRoute('0,0 0,2000 500,5000', {
      steps: [buildStep('exit_right', 2000)],
    });
    const replay = new GuidanceReplay(route).feedFixes(
      listFixesAlong('0,0 0,2000', speedKph / 3.6)
    );
    expect(listStages(replay)[0]).toBe(expected);
  }
);

describe('the stage that is due', () => {
  const course = createRouteCourse(
    buildRoute('0,0 0,9000', { steps: [buildStep('exit_right', 5000)] }),
    []
  );
  const findStage = (distanceM: number, speedMps: number) =>
    findDuePrompt(course, 5000 - distanceM, speedMps, [])?.stage;

  test.each([
    { stage: 'early', lead: '70 s', speedMps: 30, distanceM: 2100 },
    { stage: 'prepare', lead: '28 s', speedMps: 30, distanceM: 840 },
    { stage: 'prepare', lead: '250 m', speedMps: 0, distanceM: 250 },
    { stage: 'now', lead: '7 s', speedMps: 30, distanceM: 210 },
    { stage: 'now', lead: '60 m', speedMps: 0, distanceM: 60 },
  ])(
    'is $stage from $lead before the maneuver at $speedMps m/s',
    ({ stage, speedMps, distanceM }) => {
      expect(findStage(distanceM + 1, speedMps)).not.toBe(stage);
      expect(findStage(distanceM, speedMps)).toBe(stage);
    }
  );

  test('is skipped when the next one is due within 7 s', () => {
    expect(findStage(141, 10)).toBe('prepare');
    expect(findStage(140, 10)).toBeUndefined();
  });
});

test('a second turn of the same kind has its own prompts', () => {
  const steps = [buildStep('right', 500), buildStep('right', 1000)];
  const replay = new GuidanceReplay(buildTurnRoute(0, { steps }));
  replay.feedFixes(listFixesAlong('0,0 0,1000'));
  expect(listStages(replay)).toEqual([
    'right prepare',
    'right now',
    'right prepare',
    'right now',
  ]);
});

test('the destination has a prompt only in advance', () => {
  const replay = new GuidanceReplay(buildRoute('0,0 0,500'));
  replay.feedFixes(listFixesAlong('0,0 0,500'));
  expect(listStages(replay)).toEqual(['arrive prepare']);
});

test('prompts that a gap in the fixes skipped are not played', () => {
  const replay = new GuidanceReplay(buildTurnRoute())
    .feedFixes(listFixesAlong('0,0 0,500'))
    .skipFixes(30)
    .feedFixes(listFixesAlong('100,1000 200,1000'));
  expect(listStages(replay)).toEqual([]);
});

test('each prompt plays once when the same route returns under new ids', () => {
  const replay = new GuidanceReplay(buildTurnRoute()).feedFixes(
    listFixesAlong('0,0 0,760')
  );
  for (const northM of [760, 860, 960]) {
    replay.switchRoute(buildTurnRoute(northM));
    replay.feedFixes(
      listFixesAlong(`0,${northM} 0,${Math.min(1000, northM + 100)}`)
    );
  }
  expect(listStages(replay)).toEqual(['right prepare', 'right now']);
});

test('a missed turn is spoken again when the new route returns to it', () => {
  const replay = new GuidanceReplay(buildTurnRoute(900)).feedFixes(
    listFixesAlong('0,900 0,1200')
  );
  replay
    .switchRoute(buildTurnRoute(900))
    .feedFixes(listFixesAlong('0,900 0,1000'));
  expect(listStages(replay)).toEqual(['right now', 'right now']);
});

test('no maneuver is spoken while the car is off route', () => {
  const replay = new GuidanceReplay(buildTurnRoute())
    .feedFixes(listFixesAlong('0,0 0,300'))
    .feedFixes(listFixesAlong('-80,310 -80,1000'));
  expect(listStages(replay)).toEqual([]);
});

test('no maneuver is spoken before the car has joined the route', () => {
  const replay = new GuidanceReplay(buildTurnRoute(900));
  replay.feedFixes(listFixesAlong('120,900 100,900', 2));
  expect(listStages(replay)).toEqual([]);
});

test('a silent fork does not delay the prompt for the turn after it', () => {
  const steps = [
    buildStep('keep_left', 900, { spokenText: null }),
    buildStep('right', 1000),
  ];
  const replay = new GuidanceReplay(buildTurnRoute(0, { steps })).feedFixes(
    listFixesAlong('0,0 0,800')
  );
  expect(listStages(replay)).toEqual(['right prepare']);
});

test('a maneuver right after the next one is spoken with its last prompt', () => {
  const steps = [buildStep('right', 1000), buildStep('left', 1080)];
  const replay = new GuidanceReplay(buildTurnRoute(0, { steps })).feedFixes(
    listFixesAlong('0,0 0,990')
  );
  expect(
    replay.listEvents('prompt').map(({ prompt }) => prompt.followUp)
  ).toEqual([null, steps[1]]);
});

describe('without GPS', () => {
  const loseGps = (tunnels: Route['tunnels']) =>
    new GuidanceReplay(
      buildRoute('0,0 0,5000', {
        steps: [buildStep('exit_right', 1300)],
        tunnels,
      })
    )
      .feedFixes(listFixesAlong('0,0 0,440', 20))
      .skipFixes(120);

  test('the loss is reported once', () => {
    expect(loseGps([]).listEvents('gpsLost')).toHaveLength(1);
  });

  test('an exit inside a tunnel is spoken by dead reckoning', () => {
    expect(listStages(loseGps([{ startM: 500, endM: 1500 }]))).toContain(
      'exit_right now'
    );
  });

  test('dead reckoning stops at the end of the tunnel', () => {
    expect(loseGps([{ startM: 500, endM: 1500 }]).state.offsetM).toBe(1500);
  });

  test.each([
    { distanceM: 149, expectedM: 1500 },
    { distanceM: 151, expectedM: 440 },
  ])(
    'a loss $distanceM m before a tunnel leaves the car at $expectedM m',
    ({ distanceM, expectedM }) => {
      const replay = loseGps([{ startM: 440 + distanceM, endM: 1500 }]);
      expect(replay.state.offsetM).toBeCloseTo(expectedM, 0);
    }
  );

  test('the position holds away from tunnels', () => {
    expect(loseGps([]).state.offsetM).toBeCloseTo(440, 0);
  });
});
