// A drive that starts from the car display while the phone shows a form.

import { act, screen } from '@testing-library/react-native';
import { startTestDrive } from '../../../dev/testing/driveActions';
import { renderApp } from '../../../dev/testing/renderApp';
import {
  fillField,
  openMenuPage,
  pressLabel,
  pressText,
} from '../../../dev/testing/screenActions';
import type { TestApp } from '../../../dev/testing/startTestApp';
import {
  serveAccount,
  signInTestUser,
  TEST_USER,
} from '../../../dev/testing/testAccount';

let app: TestApp;

const startDrive = () => act(() => startTestDrive({ app }));

// A phone shows a modal even if the screen that renders it is covered.
const queryDiscardDialog = () =>
  screen.queryByText('Discard your changes?', { includeHiddenElements: true });

async function endDrive() {
  await pressLabel('End drive');
  await pressText('End');
}

beforeEach(async () => {
  jest.useFakeTimers();
  app = await renderApp();
  serveAccount(app.server);
});

describe('over a form with unsaved changes', () => {
  beforeEach(async () => {
    app.server.respondTo('GET /pass-types', () => ({ passTypes: [] }));
    app.server.respondTo('GET /passes', () => ({ passes: [] }));
    await act(() => signInTestUser(app));
    await openMenuPage('Passes');
    await pressText('Add a pass');
    await fillField('Name', 'Company car');
  });

  test('Drive opens without the discard dialog', async () => {
    await startDrive();

    expect(screen.getByLabelText('End drive')).toBeOnTheScreen();
    expect(queryDiscardDialog()).toBeNull();
  });

  test('Drive closes a discard dialog that was open', async () => {
    await pressLabel('Back');
    expect(queryDiscardDialog()).not.toBeNull();

    await startDrive();

    expect(queryDiscardDialog()).toBeNull();
  });

  test('the drive ends on the form, with its typed text', async () => {
    await startDrive();

    await endDrive();

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Company car');
  });
});

test('Drive closes the code step of sign-in', async () => {
  await openMenuPage('Sign in');
  await fillField('Email', TEST_USER.email);
  await pressText('Send code');
  await startDrive();

  await endDrive();

  expect(screen.getByText('Where to?')).toBeOnTheScreen();
});
