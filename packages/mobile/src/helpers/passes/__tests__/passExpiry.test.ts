import { computePassStatus, computeRenewedExpiry } from '../passExpiry';

const TODAY = '2027-01-10';

test.each([
  [null, 'valid'],
  ['2027-01-18', 'valid'],
  ['2027-01-17', 'expiring'],
  ['2027-01-10', 'expiring'],
  ['2027-01-09', 'expired'],
])(
  `on ${TODAY} a pass that is valid until %s is %s`,
  (validUntil, expected) => {
    expect(computePassStatus(validUntil, TODAY)).toBe(expected);
  }
);

describe('renewal', () => {
  test('keeps the remaining days of a valid pass', () => {
    expect(computeRenewedExpiry('2027-01-15', TODAY, { days: 10 })).toBe(
      '2027-01-25'
    );
  });

  test('on the last valid day starts tomorrow', () => {
    expect(computeRenewedExpiry(TODAY, TODAY, { days: 10 })).toBe('2027-01-20');
  });

  test('of an expired pass counts today as its first day', () => {
    expect(computeRenewedExpiry('2026-03-01', TODAY, { days: 10 })).toBe(
      '2027-01-19'
    );
  });

  test('by a month ends within a shorter month', () => {
    expect(computeRenewedExpiry('2027-01-31', TODAY, { months: 1 })).toBe(
      '2027-02-28'
    );
  });
});
