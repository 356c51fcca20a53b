// Onboarding, sign-in, the menu, places, passes, trips, settings and privacy.

import { DEMO_POSES } from '../../dev/device/demoPoses';
import {
  choosePlaceToSave,
  openSetting,
  readAuthorization,
} from '../account/accountSteps';
import { addPass } from '../account/passSteps';
import { requestCode } from '../account/signInSteps';
import { AIRPORT_QUERY, openPreview } from '../planning/planningSteps';
import { captureScreen, scaleText, VIEWPORTS } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import {
  answerDialog,
  findButton,
  goBack,
  openMenuPage,
} from '../support/screenSteps';
import { createEmail } from '../support/sessions';

test('onboarding and sign-in', async ({ openPhone }) => {
  const { page } = await openPhone({ isFreshInstall: true });
  for (const [step, action] of [
    ['location', 'Allow location'],
    ['notifications', 'Allow notifications'],
    ['voice', 'Continue'],
    ['account', 'Sign in with email'],
  ] as const) {
    await expect(findButton(page, action)).toBeEnabled();
    await captureScreen(page, `onboarding-${step}`);
    await findButton(page, action).click();
  }
  await page.getByRole('textbox', { name: 'Email' }).fill('driver@');
  await findButton(page, 'Send code').click();
  await captureScreen(page, 'sign-in-email-invalid');
  await requestCode(page, createEmail());
  await page.getByLabel('6-digit code').fill('482');
  await captureScreen(page, 'sign-in-code');
  await page.getByLabel('6-digit code').fill('482000');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'sign-in-code-wrong');
});

test('guest pages', async ({ openPhone }) => {
  const { page } = await openPhone();
  for (const [name, title] of [
    ['places-empty', 'Saved places'],
    ['passes-empty', 'Passes'],
    ['trips-guest', 'Trips'],
  ] as const) {
    await openMenuPage(page, title);
    await captureScreen(page, name);
    await goBack(page);
  }
  await findButton(page, 'Menu').click();
  await captureScreen(page, 'menu-guest');
});

test('settings', async ({ openPhone }) => {
  const { page } = await openPhone();
  await openMenuPage(page, 'Settings');
  await captureScreen(page, 'settings');
  await page.getByText('not for emergency').scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-end');
  for (const title of [
    'Voice',
    'Alerts',
    'Speed warning',
    'Audio app',
    'Privacy',
    'Appearance',
    'Country',
    'Credits',
  ]) {
    await openSetting(page, title);
    await captureScreen(
      page,
      `settings-${title.toLowerCase().replace(' ', '-')}`
    );
    await goBack(page);
  }
});

test('places and passes', async ({ openPhone }) => {
  const { page } = await openPhone({ signedInAs: createEmail() });
  await openMenuPage(page, 'Saved places');
  await findButton(page, 'Add home').click();
  await choosePlaceToSave(page, 'Avenida Brasil');
  await findButton(page, 'Add a place').last().click();
  await choosePlaceToSave(page, 'Aeropuerto Internacional');
  await captureScreen(page, 'places');
  await findButton(page, 'Rename Home').click();
  await captureScreen(page, 'places-rename');
  await answerDialog(page, 'Cancel');
  await goBack(page);

  await openMenuPage(page, 'Passes');
  await addPass(page, { kind: 'HOV lanes', remainingDays: 170 });
  await addPass(page, {
    kind: 'Restricted zone',
    name: 'Centro resident',
    remainingDays: 5,
  });
  await addPass(page, {
    kind: 'Vignette',
    region: 'Austria',
    name: '10-day vignette',
    remainingDays: -7,
  });
  await expect(page.getByText('Pass saved')).toBeHidden();
  await captureScreen(page, 'passes');
  await findButton(page, /^10-day vignette/).click();
  await captureScreen(page, 'pass-renew');
  await goBack(page);
  await findButton(page, 'Add a pass').click();
  await captureScreen(page, 'pass-add');
});

test('trips and privacy', async ({ openPhone }) => {
  const phone = await openPhone({ signedInAs: createEmail() });
  const { page } = phone;
  const authorization = await readAuthorization(phone);
  const tomorrow = new Date(Date.now() + 86_400_000).toISOString();
  const { pocitos, airport } = DEMO_POSES;
  for (const [destinationName, status] of [
    ['Aeropuerto de Carrasco', 'planned'],
    ['Teatro Solís', 'arrived'],
    ['Tres Cruces', 'cancelled'],
  ] as const) {
    const response = await page.request.post('/api/trips', {
      ...authorization,
      data: {
        origin: { lat: pocitos.lat, lng: pocitos.lng },
        destination: { lat: airport.lat, lng: airport.lng },
        destinationName,
        etaAt: tomorrow,
        distanceM: 18_600,
        ...(status === 'planned' && { status, departAt: tomorrow }),
      },
    });
    const { id } = await response.json();
    if (status !== 'planned')
      await page.request.patch(`/api/trips/${id}`, {
        ...authorization,
        data: { status },
      });
  }
  await openMenuPage(page, 'Settings');
  await openSetting(page, 'Privacy');
  await captureScreen(page, 'privacy');
  await findButton(page, 'Trip history').click();
  await expect(findButton(page, /^Teatro Solís/)).toBeVisible();
  await captureScreen(page, 'trips');
  await goBack(page);
  await phone.setOnline(false);
  await findButton(page, 'Delete account').click();
  await findButton(page.getByRole('dialog'), 'Delete account').click();
  await captureScreen(page, 'privacy-delete-offline');
});

test('the sharing consent card', async ({ openPhone }) => {
  const { page } = await openPhone({ signedInAs: createEmail() });
  await openPreview(page, AIRPORT_QUERY);
  await findButton(page, 'Go').click();
  await expect(findButton(page, 'Share my speed')).toBeVisible();
  await captureScreen(page, 'sharing-consent');
});

test('a moderator’s menu', async ({ openPhone }) => {
  const { page } = await openPhone({ signedInAs: 'moderator@example.com' });
  await findButton(page, 'Menu').click();
  await captureScreen(page, 'menu-moderator');
});

test('a small phone in Spanish with large text', async ({ openPhone }) => {
  const { page } = await openPhone({
    isFreshInstall: true,
    viewport: VIEWPORTS.small,
    locale: 'es-UY',
  });
  await scaleText(page, 1.3);
  await expect(findButton(page, 'Permitir ubicación')).toBeVisible();
  await captureScreen(page, 'small-onboarding-location');
  await findButton(page, 'Permitir ubicación').click();
  await findButton(page, 'Permitir notificaciones').click();
  await captureScreen(page, 'small-onboarding-voice');
  await findButton(page, 'Continuar').click();
  await findButton(page, 'Continuar como invitado').click();
  await findButton(page, 'Menú').click();
  await captureScreen(page, 'small-menu');
  await findButton(page, 'Ajustes').click();
  await captureScreen(page, 'small-settings');
  await openSetting(page, 'Voz');
  await captureScreen(page, 'small-settings-voice');
});
