import { truncateLabel } from '../truncateLabel';

test('a label keeps its first 40 code points', () => {
  expect(truncateLabel(`A${'🚗'.repeat(40)}`)).toBe(`A${'🚗'.repeat(39)}`);
});
