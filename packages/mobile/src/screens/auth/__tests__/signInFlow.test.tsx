import { act, render, screen } from '@testing-library/react-native';
import { App } from '../../../../App';
import { advanceSeconds } from '../../../../dev/testing/advanceSeconds';
import { renderApp } from '../../../../dev/testing/renderApp';
import {
  fillField,
  openMenuPage,
  pressLabel,
  pressText,
} from '../../../../dev/testing/screenActions';
import {
  flushPromises,
  startTestApp,
  type TestApp,
} from '../../../../dev/testing/startTestApp';
import { serveAccount, TEST_USER } from '../../../../dev/testing/testAccount';

let app: TestApp;

async function requestCode(email = TEST_USER.email) {
  serveAccount(app.server);
  await fillField('Email', email);
  await pressText('Send code');
}

async function advanceClockSeconds(seconds: number) {
  app.device.timeMs += seconds * 1000;
  await advanceSeconds(1);
}

async function requestSecondCode() {
  await requestCode();
  await advanceClockSeconds(30);
  await pressText('Send a new code');
}

async function completeSignIn() {
  await requestCode();
  await fillField('6-digit code', '123456');
}

beforeEach(() => jest.useFakeTimers());

describe('a guest', () => {
  beforeEach(async () => {
    app = await renderApp();
    await openMenuPage('Saved places');
    await pressText('Add home');
  });

  test('returns to the action that asked for sign-in', async () => {
    await completeSignIn();

    expect(screen.getByPlaceholderText('Your home address')).toBeOnTheScreen();
  });

  test('stays on the same screen after cancelling', async () => {
    await pressLabel('Back');

    expect(screen.getByText('Get home in one tap')).toBeOnTheScreen();
  });

  test('is told of a malformed address without a request', async () => {
    await requestCode('driver@example');

    expect(screen.getByText('Enter a valid email address.')).toBeOnTheScreen();
    expect(app.server.listRequests('POST /auth/codes')).toEqual([]);
  });

  test('cannot request a new code within 30 s', async () => {
    await requestCode();

    await advanceClockSeconds(29);

    expect(screen.getByText('Send a new code in 1 s')).toBeOnTheScreen();
  });

  test('can request a new code after 30 s', async () => {
    await requestSecondCode();

    expect(app.server.listRequests('POST /auth/codes')[1]?.body).toMatchObject({
      email: TEST_USER.email,
    });
  });

  test('waits another 30 s after requesting a new code', async () => {
    await requestSecondCode();

    expect(screen.getByText('Send a new code in 30 s')).toBeOnTheScreen();
  });
});

describe('onboarding', () => {
  beforeEach(async () => {
    app = await startTestApp();
    render(<App adapters={app.adapters} store={app.store} />);
    await act(flushPromises);
    await pressText('Not now');
    await pressText('Not now');
  });

  test('speaks a sample in the chosen voice language', async () => {
    await pressText('Deutsch');

    expect(app.device.spokenTexts).toEqual([
      expect.stringMatching(/rechts|links/i),
    ]);
  });

  test('opens the map after a sign-in on its last step', async () => {
    await pressText('Continue');
    await pressText('Sign in with email');

    await completeSignIn();

    expect(screen.getByText('Where to?')).toBeOnTheScreen();
  });
});
