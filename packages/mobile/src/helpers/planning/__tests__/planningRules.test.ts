import { buildRoute } from '../../../../dev/fixtures/drawnRoutes';
import { createFormatter } from '../../formatter';
import { matchesQuery } from '../placeMatching';
import {
  findNearestSample,
  formatDayAndTime,
  validatePlannedTime,
} from '../plannedTime';
import { findHiddenRoute, findRouteAdvantage } from '../routeComparison';
import { DAY_MS, HOUR_MS } from '../../units';

const NOW_MS = new Date(2027, 0, 11, 22, 0).getTime();

describe('planned times', () => {
  test.each([
    [-DAY_MS, 'planned_time_in_past'],
    [0, 'planned_time_in_past'],
    [1, null],
    [7 * DAY_MS, null],
    [7 * DAY_MS + 1, 'planned_time_too_far'],
  ])('%d ms from now gives %s', (offsetMs, expectedCode) => {
    expect(validatePlannedTime(NOW_MS + offsetMs, NOW_MS)).toBe(expectedCode);
  });

  test.each([
    [1, 'today 23:00'],
    [3, 'tomorrow 01:00'],
    [27, 'Wed 13 Jan 01:00'],
  ])('%d h after 22:00 reads "%s"', (hourCount, expectedText) => {
    const formatter = createFormatter({
      locale: 'en-GB',
      units: 'metric',
      uses24HourClock: true,
    });

    expect(
      formatDayAndTime(NOW_MS + hourCount * HOUR_MS, NOW_MS, formatter)
    ).toBe(expectedText);
  });

  test('an arrival time selects the departure that arrives then', () => {
    const samples = [
      { departAt: '2027-01-12T07:30:00Z', durationS: 1800 },
      { departAt: '2027-01-12T08:00:00Z', durationS: 1800 },
    ];
    const timeMs = Date.parse('2027-01-12T08:00:00Z');

    expect(findNearestSample(samples, { kind: 'arriveBy', timeMs })).toBe(
      samples[0]
    );
  });
});

describe('comparing routes', () => {
  const buildHovRoute = (durationS: number) =>
    buildRoute('0,0 0,900', { durationS, missingPassTypes: ['hov:UY'] });
  const openRoute = buildRoute('0,0 0,900', { durationS: 900 });

  test('a hidden route reports its saving over the best allowed one', () => {
    expect(findHiddenRoute([buildHovRoute(660), openRoute])).toEqual({
      missingPassTypes: ['hov:UY'],
      savingS: 240,
      hasAlternative: true,
    });
  });

  test('a hidden route that saves under a minute claims no saving', () => {
    expect(
      findHiddenRoute([buildHovRoute(850), openRoute])?.savingS
    ).toBeNull();
  });

  test('the first option is the fastest, and a shorter one the shortest', () => {
    const routes = ['0,0 0,900', '0,0 0,1000', '0,0 0,800'].map(line =>
      buildRoute(line)
    );

    expect(routes.map(route => findRouteAdvantage(route, routes))).toEqual([
      'fastest',
      null,
      'shortest',
    ]);
  });
});

test.each([
  ['SOLIS tea', true],
  ['', true],
  ['atro', false],
  ['teatro verano', false],
])('"%s" matching the saved place "Teatro Solís" is %s', (query, expected) => {
  expect(matchesQuery('Teatro Solís', query)).toBe(expected);
});
