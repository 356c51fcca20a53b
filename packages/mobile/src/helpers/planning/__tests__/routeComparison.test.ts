import { buildRoute } from '../../../../dev/fixtures/drawnRoutes';
import {
  findHiddenRoute,
  findRouteAdvantage,
  isRouteSlow,
} from '../routeComparison';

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

test.each([
  { savingS: 59, expected: null },
  { savingS: 60, expected: 60 },
])(
  'a hidden route that saves $savingS s reports $expected',
  ({ savingS, expected }) => {
    const routes = [buildHovRoute(900 - savingS), openRoute];

    expect(findHiddenRoute(routes)?.savingS).toBe(expected);
  }
);

test('a hidden route that is the only option has no alternative', () => {
  expect(findHiddenRoute([buildHovRoute(660)])?.hasAlternative).toBe(false);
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

test.each([
  { routes: [openRoute], expected: null },
  { routes: [openRoute, buildRoute('0,0 0,9500')], expected: 'fastest' },
])(
  'the advantage of the first of $routes.length options is $expected',
  ({ routes, expected }) => {
    expect(findRouteAdvantage(openRoute, routes)).toBe(expected);
  }
);

test.each([
  { trafficDelayS: 149, durationS: 1000, expected: false },
  { trafficDelayS: 150, durationS: 1000, expected: true },
  { trafficDelayS: 59, durationS: 100, expected: false },
  { trafficDelayS: 60, durationS: 100, expected: true },
])(
  'a delay of $trafficDelayS s in $durationS s is slow: $expected',
  ({ expected, ...fields }) => {
    expect(isRouteSlow({ ...openRoute, ...fields })).toBe(expected);
  }
);
