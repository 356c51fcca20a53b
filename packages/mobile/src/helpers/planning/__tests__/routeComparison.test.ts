import { buildRoute } from '../../../../dev/fixtures/drawnRoutes';
import { findHiddenRoute, findRouteAdvantage } from '../routeComparison';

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
  expect(findHiddenRoute([buildHovRoute(850), openRoute])?.savingS).toBeNull();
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
