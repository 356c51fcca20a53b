import { matchesQuery } from '../placeMatching';

test.each([
  ['SOLIS tea', true],
  ['', true],
  ['atro', false],
  ['teatro verano', false],
])('"%s" matching the saved place "Teatro Solís" is %s', (query, expected) => {
  expect(matchesQuery('Teatro Solís', query)).toBe(expected);
});
