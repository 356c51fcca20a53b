import { buildFuelPrice, buildPoi } from '../../../../dev/fixtures/pois';
import type { RoutePoi } from '../../../services/api.generated';
import { poiFiltersSlice } from '../../../store/pois/poiFiltersSlice';
import { createFormatter } from '../../formatter';
import {
  describeDetour,
  formatPoiFigure,
  getPoiName,
  getShortAddress,
} from '../poiText';

const DEFAULT_FILTERS = poiFiltersSlice.getInitialState();
const ADDRESS = 'Rambla, Pocitos, Montevideo';

const formatter = createFormatter({
  locale: 'en-GB',
  units: 'metric',
  uses24HourClock: true,
});

test.each([
  [ADDRESS, 'Rambla station'],
  ['', 'Fuel station'],
])('an unnamed station at "%s" is called "%s"', (address, expected) => {
  expect(getPoiName(buildPoi('', { address }))).toBe(expected);
});

test('a short address has the street and the most local area', () => {
  expect(getShortAddress(buildPoi('stop', { address: ADDRESS }))).toBe(
    'Rambla, Pocitos'
  );
});

test.each<[string, string | null, Partial<RoutePoi>]>([
  ['a fuel price', '€2.00', { fuelPrices: [buildFuelPrice('2')] }],
  ['a parking price', '€2', { kind: 'parking', pricePerHour: '2' }],
  ['a parking price of 0', 'Free', { kind: 'parking', pricePerHour: '0.00' }],
  ['an unknown parking price', null, { kind: 'parking' }],
  [
    'a charger’s power',
    '50 kW',
    { kind: 'ev', connectors: [{ type: 'CCS2', kw: 50 }] },
  ],
  [
    'an unknown power',
    null,
    { kind: 'ev', connectors: [{ type: 'CCS2', kw: null }] },
  ],
])('%s is formatted as %j', (_, expected, fields) => {
  expect(
    formatPoiFigure(buildPoi('stop', fields), DEFAULT_FILTERS, formatter)
  ).toBe(expected);
});

test.each([
  [29, 500, 'On your way · 500 m ahead'],
  [30, 500, '+1 min · 500 m ahead'],
  [120, 20, '+2 min · nearby'],
])(
  'a detour of %d s, %d m ahead, reads "%s"',
  (detourDurationS, distanceAheadM, expected) => {
    const poi = buildPoi('stop', { detourDurationS, distanceAheadM });

    expect(describeDetour(poi, formatter)).toBe(expected);
  }
);
