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

test('a report on the service road 18 m away is silent', () => {
  const report = buildReportAt('18,1000', 0, { roadName: 'Service road' });
  expect(driveLine(NORTHBOUND, [report]).listEvents('alert')).toEqual([]);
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
    buildHazard('speed_bump', 1400),
    buildHazard('speed_bump', 1600),
  ];
  const events = driveLine(NORTHBOUND, [], { hazards }).listEvents('alert');
  expect(events.map(({ alert }) => alert.offsetM)).toEqual([1000, 1100, 1600]);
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
