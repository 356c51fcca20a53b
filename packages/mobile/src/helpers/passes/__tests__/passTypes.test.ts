import { parsePassType } from '../passTypes';

test('a pass type consists of a kind and a region', () => {
  expect(parsePassType('vignette:AT')).toEqual({
    kind: 'vignette',
    region: 'AT',
  });
});

test('a kind that a newer server added parses as null', () => {
  expect(parsePassType('ferry:NO')).toBeNull();
});
