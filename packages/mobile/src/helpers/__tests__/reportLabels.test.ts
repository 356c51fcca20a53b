import { buildReport } from '../../../dev/fixtures/reports';
import type { Report } from '../../services/api.generated';
import {
  describeReportPosition,
  describeRoad,
  getAlertLabel,
} from '../reportLabels';

test('an alert is named by its subtype', () => {
  expect(getAlertLabel('hazard', 'pothole')).toBe('Pothole');
});

test.each([
  [44, 'Going northbound'],
  [45, 'Going eastbound'],
  [314, 'Going westbound'],
  [315, 'Going northbound'],
])('heading %d on an unnamed road reads "%s"', (headingDeg, expected) => {
  expect(describeRoad(null, headingDeg)).toBe(expected);
});

test.each<[Partial<Report>, string]>([
  [{ lane: 'right' }, 'Right lane · Rambla, eastbound'],
  [{ lane: 'opposite' }, 'Rambla, eastbound'],
  [{ isBidirectional: true }, 'Rambla'],
])('the position of a report with %j reads "%s"', (fields, expected) => {
  const report = buildReport({ roadName: 'Rambla', headingDeg: 90, ...fields });

  expect(describeReportPosition(report)).toBe(expected);
});
