import { buildFuelPrice } from '../../../../dev/fixtures/pois';
import { HOUR_MS } from '../../units';
import { isPriceOutdated, parsePriceInput } from '../fuelPrices';

test('a price is outdated once it is older than 72 hours', () => {
  const price = buildFuelPrice('1.8');

  expect(isPriceOutdated(price, 72 * HOUR_MS)).toBe(false);
  expect(isPriceOutdated(price, 72 * HOUR_MS + 1)).toBe(true);
});

test('a typed price may have a decimal comma', () => {
  expect(parsePriceInput(' 1,859 ')).toBe('1.859');
});

test.each(['0', '.', '-1', '1.2345', '1,2,3', '1e3'])(
  '"%s" is not a price',
  text => {
    expect(parsePriceInput(text)).toBeNull();
  }
);
