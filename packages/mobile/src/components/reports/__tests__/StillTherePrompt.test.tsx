import { act, fireEvent, render, screen } from '@testing-library/react-native';
import {
  buildReport,
  buildReportDetail,
} from '../../../../dev/fixtures/reports';
import { signInAs } from '../../../../dev/testing/alertActions';
import { advanceSeconds } from '../../../../dev/testing/advanceSeconds';
import {
  flushPromises,
  startTestApp,
  type TestApp,
} from '../../../../dev/testing/startTestApp';
import { AppProviders } from '../../../context/AppProviders';
import type { ReportDetail } from '../../../services/api.generated';
import { signedOut } from '../../../store/appEvents';
import { StillTherePrompt } from '../StillTherePrompt';

let app: TestApp;
let onDone: jest.Mock;

async function renderPrompt(fields?: Partial<ReportDetail>) {
  app.server.respondTo('GET /reports/*', () => buildReportDetail(fields));
  render(
    <AppProviders {...app}>
      <StillTherePrompt report={buildReport()} onDone={onDone} />
    </AppProviders>
  );
  await advanceSeconds(0);
  // The store notifies components of a query's result on the next frame.
  await advanceSeconds(0.1);
}

beforeEach(async () => {
  jest.useFakeTimers();
  onDone = jest.fn();
  app = await startTestApp();
  await signInAs(app, 'ana');
});

test('one tap sends the vote', async () => {
  await renderPrompt();
  fireEvent.press(screen.getByText('Not there'));
  await act(flushPromises);

  expect(app.server.listRequests('POST /reports/report-1/votes')).toMatchObject(
    [{ body: { value: 'down' } }]
  );
});

test('an ignored prompt ends after 10 s', async () => {
  await renderPrompt();
  await advanceSeconds(9);
  expect(onDone).not.toHaveBeenCalled();

  await advanceSeconds(1);
  expect(onDone).toHaveBeenCalledTimes(1);
});

test.each([{ isOwn: true }, { ownVote: 'up' as const }])(
  'a driver with %o is not asked',
  async fields => {
    await renderPrompt(fields);

    expect(screen.queryByText('Still there?')).not.toBeOnTheScreen();
    expect(onDone).toHaveBeenCalledTimes(1);
  }
);

test('a guest is not asked', async () => {
  app.store.dispatch(signedOut({ reason: 'requested' }));
  await renderPrompt();

  expect(onDone).toHaveBeenCalledTimes(1);
});

test('going offline ends the prompt', async () => {
  await renderPrompt();

  act(() => app.device.isOnline.set(false));

  expect(onDone).toHaveBeenCalledTimes(1);
});
