import { act, screen } from '@testing-library/react-native';
import { advanceSeconds } from '../../../../dev/testing/advanceSeconds';
import { Failure } from '../../../../dev/testing/FixedJsonServer';
import { renderApp } from '../../../../dev/testing/renderApp';
import { openMenuPage, pressText } from '../../../../dev/testing/screenActions';
import {
  serveAccount,
  signInTestUser,
} from '../../../../dev/testing/testAccount';
import type { ErrorDetail } from '../../../services/api.generated';
import { preferencesChanged } from '../../../store/preferencesSlice';

const ROW_PROBLEM = { location: 'tolls.csv:2', message: 'amount is 0' };

async function importRefusedFileInSpanish(problem: ErrorDetail) {
  const app = await renderApp();
  serveAccount(app.server, { role: 'moderator' });
  app.server.respondTo(
    'POST /price-imports/*',
    () => new Failure(422, 'file_invalid', [problem])
  );
  app.device.filesToPick = [{ name: 'tolls.csv', appendTo: jest.fn() }];
  await act(() => signInTestUser(app));
  await openMenuPage('Import prices');
  await act(async () =>
    app.store.dispatch(preferencesChanged({ language: 'es' }))
  );
  await pressText(/CSV, hasta 20 MB/);
  await pressText('Importar');
  await advanceSeconds(1);
}

beforeEach(() => jest.useFakeTimers());

test('a refused row is described in the app’s language', async () => {
  await importRefusedFileInSpanish({
    ...ROW_PROBLEM,
    code: 'amount_zero',
    values: { column: 'amount' },
  });

  expect(
    screen.getByText('amount: el valor debe ser mayor que 0.')
  ).toBeOnTheScreen();
});

test('a refused row without a code shows the server’s message', async () => {
  await importRefusedFileInSpanish(ROW_PROBLEM);

  expect(screen.getByText(ROW_PROBLEM.message)).toBeOnTheScreen();
});
