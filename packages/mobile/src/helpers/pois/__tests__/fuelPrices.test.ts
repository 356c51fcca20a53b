import { buildFuelPrice, buildPoi } from '../../../../dev/fixtures/pois';
import {
  isPriceOutdated,
  listSoldFuelTypes,
  parsePriceInput,
} from '../fuelPrices';

test('a price is outdated once it is older than 72 hours', () => {
  const price = buildFuelPrice('1.8', { updatedAt: '2027-01-01T08:00:00Z' });
  const timeMs = Date.parse('2027-01-04T08:00:00Z');

  expect(isPriceOutdated(price, timeMs)).toBe(false);
  expect(isPriceOutdated(price, timeMs + 1)).toBe(true);
});

test('a station sells petrol, diesel and each fuel that it has a price for', () => {
  const station = buildPoi('station', {
    fuelPrices: [buildFuelPrice('0.9', { fuelType: 'lpg' })],
  });

  expect(listSoldFuelTypes(station)).toEqual(['petrol', 'diesel', 'lpg']);
});

test('a typed price may have a decimal comma', () => {
  expect(parsePriceInput(' 0,859 ')).toBe('0.859');
});

test.each(['0', '.', '-1', '1.2345', '1,2,3', '1e3'])(
  '"%s" is not a price',
  text => {
    expect(parsePriceInput(text)).toBeNull();
  }
);
