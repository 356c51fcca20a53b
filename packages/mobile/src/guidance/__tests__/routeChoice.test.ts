import { buildRoute } from '../../../dev/fixtures/drawnRoutes';
import { listDeclinedRoutes } from '../routeChoice';

const chosen = buildRoute('0,0 0,1000', { durationS: 600 });

test('only a faster option counts as declined', () => {
  const options = [500, 600, 700].map(durationS => ({ ...chosen, durationS }));
  expect(listDeclinedRoutes(chosen, options)).toMatchObject([{ savingS: 100 }]);
});

test('an option that was hidden for a missing pass does not count as declined', () => {
  const hidden = { ...chosen, durationS: 500, missingPassTypes: ['hov:UY'] };
  expect(listDeclinedRoutes(chosen, [hidden, chosen])).toEqual([]);
});
