import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildReportDetail } from '../../../../../dev/fixtures/reports';
import { movePoint } from '../../../../../dev/fixtures/movePoint';
import { advanceSeconds } from '../../../../../dev/testing/advanceSeconds';
import { signInAs, START } from '../../../../../dev/testing/alertActions';
import { renderApp } from '../../../../../dev/testing/renderApp';
import { pressText } from '../../../../../dev/testing/screenActions';
import {
  flushPromises,
  type TestApp,
} from '../../../../../dev/testing/startTestApp';
import { SEND_DELAY_S } from '../../../../components/reports/sheet/ReportRefinement';
import { LOCK_VISIBLE_DURATION_S } from '../../../../components/reports/sheet/UnavailableMessages';
import { HOUR_MS } from '../../../../helpers/units';
import type { Fix } from '../../../../platform/types';

let app: TestApp;

const listPostedReports = () =>
  app.server.listRequests('POST /reports').map(request => request.body);
const emitFix = (fix: Partial<Fix>) =>
  act(async () => app.device.emitFix({ ...START, ...fix }));
const openSheet = () => fireEvent.press(screen.getByLabelText(/^Report($|,)/));

beforeEach(async () => {
  jest.useFakeTimers();
  app = await renderApp();
  app.server.respondTo('POST /reports', () => buildReportDetail());
  await act(() => signInAs(app, 'ana'));
});

test('two taps send a report from where the sheet was opened', async () => {
  await emitFix({ headingDeg: 90.4 });
  openSheet();
  await pressText('Police');
  await emitFix({ ...movePoint(START, 90, 80), headingDeg: 180 });
  await advanceSeconds(SEND_DELAY_S);

  expect(listPostedReports()).toMatchObject([
    { type: 'police', ...START, headingDeg: 90 },
  ]);
});

test('accelerating during the countdown still sends the report', async () => {
  openSheet();
  await pressText('Police');

  await emitFix({ speedMps: 14 });
  await advanceSeconds(SEND_DELAY_S);

  expect(listPostedReports()).toMatchObject([{ type: 'police' }]);
});

test('a report from a phone that has not moved has no heading', async () => {
  openSheet();
  await pressText('Hazard');
  await advanceSeconds(SEND_DELAY_S);

  expect(listPostedReports()).toMatchObject([{ isHeadingKnown: false }]);
});

test('a refinement restarts the countdown', async () => {
  openSheet();
  await pressText('Hazard');
  await advanceSeconds(SEND_DELAY_S - 1);
  await pressText('Pothole');
  await pressText('Right lane');
  await advanceSeconds(SEND_DELAY_S - 1);
  expect(listPostedReports()).toEqual([]);

  await advanceSeconds(1);
  expect(listPostedReports()).toMatchObject([
    { subtype: 'pothole', lane: 'right' },
  ]);
});

test('dismissing the sheet during the countdown sends the report', async () => {
  openSheet();
  await pressText('Hazard');
  await pressText('Pothole');
  fireEvent(screen.getByText('Send now'), 'accessibilityEscape');
  await act(flushPromises);

  expect(listPostedReports()).toMatchObject([{ subtype: 'pothole' }]);
});

test('leaving the app during the countdown sends the report', async () => {
  openSheet();
  await pressText('Hazard');
  act(() => app.device.isForeground.set(false));
  await act(flushPromises);

  expect(listPostedReports()).toMatchObject([{ type: 'hazard' }]);
});

test('a double tap on Send now sends one report', async () => {
  openSheet();
  await pressText('Hazard');
  const button = screen.getByText('Send now');
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await advanceSeconds(SEND_DELAY_S);

  expect(listPostedReports()).toHaveLength(1);
});

test('closing the sheet after Cancel sends nothing', async () => {
  openSheet();
  await pressText('Hazard');
  await pressText('Cancel');
  fireEvent.press(screen.getByLabelText('Close'));
  await advanceSeconds(SEND_DELAY_S);

  expect(listPostedReports()).toEqual([]);
});

test('the speed lock closes by itself', async () => {
  await emitFix({ speedMps: 20 });
  openSheet();
  const message = screen.getByText('Locked while you drive');
  await advanceSeconds(LOCK_VISIBLE_DURATION_S);

  expect(message).not.toBeOnTheScreen();
});

test('a second report within a minute is refused at once while offline', async () => {
  act(() => app.device.isOnline.set(false));
  openSheet();
  await pressText('Hazard');
  await advanceSeconds(SEND_DELAY_S);
  openSheet();

  expect(screen.getByText(/You can report again in 60 s/)).toBeOnTheScreen();
});

test('setting the phone’s clock back does not extend the cooldown', async () => {
  openSheet();
  await pressText('Hazard');
  await advanceSeconds(SEND_DELAY_S);
  app.device.timeMs -= HOUR_MS;

  openSheet();

  expect(screen.getByText('What do you see?')).toBeOnTheScreen();
});

test('without location permission, the sheet leads to the system settings', async () => {
  await act(async () => {
    app.device.changeLocationPermission('denied');
    await flushPromises();
  });
  openSheet();
  fireEvent.press(screen.getByRole('button', { name: 'Open Settings' }));

  expect(app.device.settingsOpenCount).toBe(1);
});

test.each([
  { speedMps: 2, expectedTitle: 'Searching for GPS' },
  { speedMps: 0, expectedTitle: 'What do you see?' },
])(
  'after losing GPS at $speedMps m/s, the sheet says "$expectedTitle"',
  async ({ speedMps, expectedTitle }) => {
    await emitFix({ speedMps });
    app.device.timeMs += 60_000;
    openSheet();

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  }
);
