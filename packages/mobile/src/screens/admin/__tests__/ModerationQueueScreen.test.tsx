import { act, screen } from '@testing-library/react-native';
import { buildReport } from '../../../../dev/fixtures/reports';
import { advanceSeconds } from '../../../../dev/testing/advanceSeconds';
import { renderApp } from '../../../../dev/testing/renderApp';
import {
  openMenuPage,
  pressLabel,
  pressText,
} from '../../../../dev/testing/screenActions';
import {
  serveAccount,
  signInTestUser,
} from '../../../../dev/testing/testAccount';
import type { User } from '../../../services/api.generated';

async function renderAppAs(role: User['role']) {
  const app = await renderApp();
  serveAccount(app.server, { role });
  await act(() => signInTestUser(app));
  return app;
}

beforeEach(() => jest.useFakeTimers());

test('a driver’s menu has no moderation queue', async () => {
  await renderAppAs('driver');

  await pressLabel('Menu');

  expect(screen.getByText('Settings')).toBeOnTheScreen();
  expect(screen.queryByText('Moderation queue')).toBeNull();
});

test('a report that a moderator keeps leaves the queue', async () => {
  const { server } = await renderAppAs('moderator');
  const reports = [{ ...buildReport({ status: 'flagged' }), flagCount: 1 }];
  server.respondTo('GET /moderation/reports', () => ({
    reports: [...reports],
  }));
  server.respondTo('POST /moderation/reports/*/decision', () => reports.pop());
  await openMenuPage('Moderation queue');
  await advanceSeconds(1);

  await pressText('Keep');
  await advanceSeconds(1);

  expect(
    server.listRequests('POST /moderation/reports/*/decision')
  ).toMatchObject([{ body: { action: 'keep' } }]);
  expect(screen.getByText('Nothing to review')).toBeOnTheScreen();
});
