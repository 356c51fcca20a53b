import { poiFiltersChanged, poiFiltersSlice } from '../poiFiltersSlice';

test.each([
  { kind: 'parking', expected: 'price' },
  { kind: 'ev', expected: 'detour' },
] as const)(
  'switching from fuel by price to $kind sorts by $expected',
  ({ kind, expected }) => {
    const { reducer } = poiFiltersSlice;
    const byPrice = reducer(
      undefined,
      poiFiltersChanged({ sortOrder: 'price' })
    );

    expect(reducer(byPrice, poiFiltersChanged({ kind })).sortOrder).toBe(
      expected
    );
  }
);
