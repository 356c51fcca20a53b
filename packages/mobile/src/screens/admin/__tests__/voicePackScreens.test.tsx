import { act, screen } from '@testing-library/react-native';
import { advanceSeconds } from '../../../../dev/testing/advanceSeconds';
import { Failure } from '../../../../dev/testing/FixedJsonServer';
import { renderApp } from '../../../../dev/testing/renderApp';
import {
  fillField,
  openMenuPage,
  pressLabel,
  pressText,
} from '../../../../dev/testing/screenActions';
import type { TestApp } from '../../../../dev/testing/startTestApp';
import {
  serveAccount,
  signInTestUser,
} from '../../../../dev/testing/testAccount';

const PACK = {
  id: 'pack-1',
  name: 'Harbor pilot',
  language: 'en-US',
  clips: [],
  sizeBytes: 2000,
};

async function renderVoicePacks(voicePacks: object[]): Promise<TestApp> {
  const app = await renderApp();
  serveAccount(app.server, { role: 'moderator' });
  app.server.respondTo('GET /voice-packs', () => ({ voicePacks }));
  await act(() => signInTestUser(app));
  await openMenuPage('Voice packs');
  await advanceSeconds(1);
  return app;
}

beforeEach(() => jest.useFakeTimers());

test('an upload returns to the list, which includes the new pack', async () => {
  const { device, server } = await renderVoicePacks([]);
  device.filesToPick = [{ name: 'maneuver_left.wav', appendTo: jest.fn() }];
  await pressText('Add a voice pack');
  await fillField('Name', PACK.name);
  await pressText('Choose files');
  server.respondTo('POST /voice-packs', () => PACK);
  server.respondTo('GET /voice-packs', () => ({ voicePacks: [PACK] }));

  await pressText('Upload');
  await advanceSeconds(1);

  expect(screen.getByText(PACK.name)).toBeOnTheScreen();
});

test('leaving the form asks before the typed name is discarded', async () => {
  await renderVoicePacks([]);
  await pressText('Add a voice pack');
  await fillField('Name', PACK.name);

  await pressLabel('Back');

  expect(screen.getByText('Discard this voice pack?')).toBeOnTheScreen();
});

test('a failure of the system’s file picker is shown', async () => {
  const { adapters } = await renderVoicePacks([]);
  jest
    .spyOn(adapters.system, 'pickFiles')
    .mockRejectedValue(new Error('No document provider'));
  await pressText('Add a voice pack');

  await pressText('Choose files');

  expect(screen.getByText(/^Something went wrong/)).toBeOnTheScreen();
});

test('a failed deletion shows its reason in the dialog', async () => {
  const { server } = await renderVoicePacks([PACK]);
  server.respondTo('DELETE /voice-packs/*', () => new Failure());
  await pressLabel('Delete Harbor pilot');

  await pressText('Delete');

  expect(await screen.findByText(/Can’t reach Clearway/)).toBeOnTheScreen();
});
