import { START } from '../../../../dev/testing/alertActions';
import { startTestApp } from '../../../../dev/testing/startTestApp';
import { selectReportableFix } from '../reporting/reportableFix';

test.each([
  { speedMps: 20, ageS: 5, expected: true },
  { speedMps: 20, ageS: 5.1, expected: false },
  { speedMps: 0, ageS: 600, expected: true },
])(
  'a fix at $speedMps m/s can locate a report after $ageS s: $expected',
  async ({ speedMps, ageS, expected }) => {
    const { device, store } = await startTestApp();
    device.emitFix({ ...START, speedMps });

    const fix = selectReportableFix(
      store.getState(),
      device.timeMs + ageS * 1000
    );

    expect(fix !== null).toBe(expected);
  }
);
