import {
  buildHazard,
  buildRoute,
  toPosition,
} from '../../../dev/fixtures/drawnRoutes';
import { buildReport } from '../../../dev/fixtures/reports';
import { GuidanceReplay } from '../../../dev/testing/guidance/GuidanceReplay';
import { listFixesAlong } from '../../../dev/fixtures/drawnFixes';
import type { Report, Route } from '../../services/api.generated';

const NORTHBOUND = '0,0 0,3000';

const buildReportAt = (
  point: string,
  headingDeg: number,
  overrides: Partial<Report> = {}
) =>
  buildReport({
    ...toPosition(point),
    headingDeg,
    isBidirectional: false,
    ...overrides,
  });

const driveLine = (
  line: string,
  reports: Report[],
  overrides: Partial<Route> = {}
) =>
  new GuidanceReplay(buildRoute(line, overrides), { reports }).feedFixes(
    listFixesAlong(line)
  );

const listOffsetsM = (line: string, reports: Report[]) =>
  new GuidanceReplay(buildRoute(line), { reports }).course.alerts.map(
    ({ offsetM }) => Math.round(offsetM)
  );

test.each([
  { road: 'a street', highways: [], expectedM: 500 },
  { road: 'a highway', highways: [{ startM: 0, endM: 3000 }], expectedM: 1000 },
])(
  'a report on $road is announced once, $expectedM m ahead',
  ({ highways, expectedM }) => {
    const events = driveLine(NORTHBOUND, [buildReportAt('0,1999', 0)], {
      highways,
    }).listEvents('alert');
    expect(events.map(({ offsetM }) => Math.round(2000 - offsetM))).toEqual([
      expectedM,
    ]);
  }
);

test('a camera for the opposite direction is silent', () => {
  expect(
    driveLine(NORTHBOUND, [buildReportAt('0,1000', 180)]).listEvents('alert')
  ).toEqual([]);
});

test('a camera at heading 355 is announced to a driver at heading 5', () => {
  expect(
    driveLine('0,0 175,2000', [buildReportAt('87.5,1000', 355)]).listEvents(
      'alert'
    )
  ).toHaveLength(1);
});

test.each([
  { headingDeg: 44, isBidirectional: false, expectedCount: 1 },
  { headingDeg: 46, isBidirectional: false, expectedCount: 0 },
  { headingDeg: 136, isBidirectional: true, expectedCount: 1 },
  { headingDeg: 134, isBidirectional: true, expectedCount: 0 },
])(
  'a report at heading $headingDeg with isBidirectional $isBidirectional lies on a northbound route $expectedCount times',
  ({ headingDeg, isBidirectional, expectedCount }) => {
    const report = buildReportAt('0,1000', headingDeg, { isBidirectional });
    expect(listOffsetsM(NORTHBOUND, [report])).toHaveLength(expectedCount);
  }
);

test('a report with neither a direction nor a road applies to any heading', () => {
  const report = buildReportAt('0,1000', 90, {
    isBidirectional: true,
    roadName: null,
  });
  expect(listOffsetsM(NORTHBOUND, [report])).toEqual([1000]);
});

test('a report without a direction is announced in either one', () => {
  const report = buildReportAt('0,1000', 180, {
    isBidirectional: true,
    roadName: 'Rambla',
  });
  expect(driveLine(NORTHBOUND, [report]).listEvents('alert')).toHaveLength(1);
});

test('a report 150 m past the turn-off is silent', () => {
  expect(
    driveLine('0,0 0,1000 1000,1000', [buildReportAt('0,1150', 0)]).listEvents(
      'alert'
    )
  ).toEqual([]);
});

test('a report on a bridge across the route is silent', () => {
  expect(
    driveLine(NORTHBOUND, [buildReportAt('0,1000', 90)]).listEvents('alert')
  ).toEqual([]);
});

test('a report for both directions of a bridge across the route is silent', () => {
  const report = buildReportAt('0,1000', 90, {
    isBidirectional: true,
    roadName: 'Bridge Street',
  });
  expect(driveLine(NORTHBOUND, [report]).listEvents('alert')).toEqual([]);
});

test.each([
  { roadName: 'Rambla', radiusM: 10 },
  { roadName: null, radiusM: 25 },
])(
  'a report with the road name $roadName applies within $radiusM m of the route',
  ({ roadName, radiusM }) => {
    const reports = [
      buildReportAt(`${radiusM - 1},1000`, 0, { id: 'inside', roadName }),
      buildReportAt(`${radiusM + 1},2000`, 0, { id: 'outside', roadName }),
    ];
    expect(listOffsetsM(NORTHBOUND, reports)).toEqual([1000]);
  }
);

test.each([995, 1005])(
  'a report at %d m, near two segments, is located once',
  northM => {
    const report = buildReportAt(`0,${northM}`, 0);
    expect(listOffsetsM('0,0 0,1000 0,2000', [report])).toEqual([northM]);
  }
);

test('a report is located on each pass of a loop', () => {
  const line = '0,0 0,300 50,300 50,200 0,200 0,900';
  expect(listOffsetsM(line, [buildReportAt('0,250', 0)])).toEqual([250, 550]);
});

test('reports are located in driving order', () => {
  const reports = [
    buildReportAt('0,2000', 0, { id: 'far' }),
    buildReportAt('0,1000', 0, { id: 'near' }),
  ];
  expect(listOffsetsM(NORTHBOUND, reports)).toEqual([1000, 2000]);
});

test('a report is silent before the car has joined the route', () => {
  const replay = new GuidanceReplay(buildRoute(NORTHBOUND), {
    reports: [buildReportAt('0,200', 0)],
  });
  replay.feedFixes(listFixesAlong('120,0 100,0'));
  expect(replay.listEvents('alert')).toEqual([]);
});

test('an updated report on a refreshed route is not announced again', () => {
  const report = buildReportAt('0,1000', 0);
  const replay = new GuidanceReplay(buildRoute(NORTHBOUND), {
    reports: [report],
  })
    .feedFixes(listFixesAlong('0,0 0,600'))
    .switchRoute(buildRoute('0,600 0,3000'), {
      reports: [{ ...report, upVotes: 1 }],
    })
    .feedFixes(listFixesAlong('0,610 0,1100'));
  expect(replay.listEvents('alert')).toHaveLength(1);
});

test('a report is announced again on a later pass along its road', () => {
  const replay = driveLine('0,0 0,5000', [buildReportAt('0,1000', 0)])
    .switchRoute(buildRoute(NORTHBOUND))
    .feedFixes(listFixesAlong('0,0 0,600'));
  expect(replay.listEvents('alert')).toHaveLength(2);
});

test('at most one mapped hazard of a kind is announced per 500 m', () => {
  const hazards = [
    buildHazard('speed_bump', 1000),
    buildHazard('railway_crossing', 1100),
    buildHazard('speed_bump', 1499),
    buildHazard('speed_bump', 1501),
  ];
  const events = driveLine(NORTHBOUND, [], { hazards }).listEvents('alert');
  expect(events.map(({ alert }) => alert.offsetM)).toEqual([1000, 1100, 1501]);
});

test('two reports of one type within 500 m are both announced', () => {
  const reports = [
    buildReportAt('0,1000', 0, { id: 'first' }),
    buildReportAt('0,1300', 0, { id: 'second' }),
  ];
  expect(driveLine(NORTHBOUND, reports).listEvents('alert')).toHaveLength(2);
});

test('a report beside the car, such as the driver’s own, is silent', () => {
  expect(
    driveLine(NORTHBOUND, [buildReportAt('0,15', 0)]).listEvents('alert')
  ).toEqual([]);
});

test('passing a report, but not a mapped hazard, asks whether it is still there', () => {
  const report = buildReportAt('0,1000', 0);
  const replay = driveLine(NORTHBOUND, [report], {
    hazards: [buildHazard('speed_bump', 2000)],
  });
  expect(replay.listEvents('reportPassed').map(event => event.report)).toEqual([
    report,
  ]);
});

test('passing a report that was not announced asks nothing', () => {
  const replay = driveLine('0,0 0,100', [buildReportAt('0,15', 0)]);
  expect(replay.listEvents('reportPassed')).toEqual([]);
});
