import { buildFuelPrice, buildPoi } from '../../../../dev/fixtures/pois';
import type { PoiFilters } from '../../../config/pois';
import type { RoutePoi } from '../../../services/api.generated';
import { poiFiltersSlice } from '../../../store/pois/poiFiltersSlice';
import { HOUR_MS } from '../../units';
import { applyPoiFilters, findCheapestId } from '../poiComparison';

const DEFAULT_FILTERS = poiFiltersSlice.getInitialState();

const buildStation = (name: string, price: string) =>
  buildPoi(name, { fuelPrices: [buildFuelPrice(price)] });

const listNames = (pois: RoutePoi[], filters: Partial<PoiFilters> = {}) =>
  applyPoiFilters(pois, { ...DEFAULT_FILTERS, ...filters }).map(
    ({ name }) => name
  );

test('stops with the same detour in minutes are listed nearest first', () => {
  const pois = [
    buildPoi('long', { detourDurationS: 180, distanceAheadM: 100 }),
    buildPoi('far', { detourDurationS: 50, distanceAheadM: 9000 }),
    buildPoi('near', { detourDurationS: 70, distanceAheadM: 2000 }),
  ];

  expect(listNames(pois)).toEqual(['near', 'far', 'long']);
});

test('an unknown price sorts last', () => {
  const pois = [
    buildPoi('unknown'),
    buildStation('high', '10.1'),
    buildStation('low', '9.9'),
  ];

  expect(listNames(pois, { sortOrder: 'price' })).toEqual([
    'low',
    'high',
    'unknown',
  ]);
});

test('prices compare for the chosen fuel type', () => {
  const pois = [
    buildStation('petrol', '1.5'),
    buildPoi('diesel', {
      fuelPrices: [buildFuelPrice('1.9', { fuelType: 'diesel' })],
    }),
  ];

  expect(listNames(pois, { sortOrder: 'price', fuelType: 'diesel' })[0]).toBe(
    'diesel'
  );
});

describe('chargers', () => {
  const chargers = [
    buildPoi('unknown'),
    buildPoi('slow', { connectors: [{ type: 'Type 2', kw: 49 }] }),
    buildPoi('fast', { connectors: [{ type: 'CCS2', kw: 50 }] }),
  ];

  test.each<[Partial<PoiFilters>, string[]]>([
    [{ connectorType: 'Type 2' }, ['slow']],
    [{ isFastChargingOnly: true }, ['fast']],
    [{ sortOrder: 'power' }, ['fast', 'slow', 'unknown']],
  ])('with %j are listed as %j', (filters, expected) => {
    expect(listNames(chargers, { kind: 'ev', ...filters })).toEqual(expected);
  });
});

test('one connector has to meet both charger filters', () => {
  const pois = [
    buildPoi('slow CCS2', {
      connectors: [
        { type: 'CCS2', kw: 24 },
        { type: 'CHAdeMO', kw: 50 },
      ],
    }),
    buildPoi('fast CCS2', { connectors: [{ type: 'CCS2', kw: 50 }] }),
  ];

  expect(
    listNames(pois, {
      kind: 'ev',
      connectorType: 'CCS2',
      isFastChargingOnly: true,
    })
  ).toEqual(['fast CCS2']);
});

test('charger filters leave fuel stations listed', () => {
  expect(listNames([buildPoi('station')], { connectorType: 'CCS2' })).toEqual([
    'station',
  ]);
});

test('an outdated price is not called the cheapest', () => {
  const pois = [buildStation('high', '1.9'), buildStation('low', '1.8')];

  expect(findCheapestId(pois, DEFAULT_FILTERS, HOUR_MS)).toBe('low');
  expect(findCheapestId(pois, DEFAULT_FILTERS, 73 * HOUR_MS)).toBeNull();
});

test('no stop is the cheapest when the known prices are equal', () => {
  const pois = [
    buildStation('first', '1.8'),
    buildStation('second', '1.8'),
    buildPoi('unknown'),
  ];

  expect(findCheapestId(pois, DEFAULT_FILTERS, HOUR_MS)).toBeNull();
});

test('parking for customers only is not called the cheapest', () => {
  const pois = [
    buildPoi('shop', { pricePerHour: '0', isCustomersOnly: true }),
    buildPoi('high', { pricePerHour: '3' }),
    buildPoi('low', { pricePerHour: '2' }),
  ];

  expect(findCheapestId(pois, DEFAULT_FILTERS, HOUR_MS)).toBe('low');
});
