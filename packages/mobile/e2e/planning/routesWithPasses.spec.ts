import type { Page } from '@playwright/test';
import { DEMO_POSES } from '../../dev/device/demoPoses';
import { deletePass } from '../account/passSteps';
import { completeSignIn } from '../account/signInSteps';
import { expect, test } from '../support/fixtures';
import {
  findButton,
  goBack,
  openMenuPage,
  tapButton,
} from '../support/screenSteps';
import { createEmail } from '../support/sessions';
import {
  chooseDestination,
  getRouteCards,
  openPreview,
  returnToMap,
  ZONE_DESTINATION_QUERY,
} from './planningSteps';

const HOV_DESTINATION_QUERY = 'Fortaleza General Artigas';

/** From the note on a hidden route, back to Route Preview. */
async function addMissingPass(page: Page): Promise<void> {
  await tapButton(page, 'Add pass');
  await tapButton(page, 'Save pass');
}

test('an HOV route is selectable with a pass, and hidden once the pass is deleted', async ({
  openPhone,
}) => {
  const { page } = await openPhone({ pose: DEMO_POSES.plazaIndependencia });
  const hovCards = getRouteCards(page).filter({ hasText: 'HOV lane' });
  const note = page.getByText(/\d+ min faster is hidden.*Carpool permit/);
  await openPreview(page, HOV_DESTINATION_QUERY);
  await expect(note).toBeVisible();
  await expect(hovCards).toHaveCount(0);

  await tapButton(page, 'Add pass');
  await completeSignIn(page);
  await tapButton(page, 'Save pass');
  await hovCards.first().click();
  await expect(hovCards.first()).toBeChecked();
  await expect(note).toBeHidden();

  await returnToMap(page);
  await openMenuPage(page, 'Passes');
  await deletePass(page, /^Carpool permit/);
  await expect(findButton(page, 'Add a pass')).toBeVisible();
  await goBack(page);
  await openPreview(page, HOV_DESTINATION_QUERY);
  await expect(note).toBeVisible();
  await expect(hovCards).toHaveCount(0);
});

test('a zone pass opens the routes into a restricted zone', async ({
  openPhone,
}) => {
  const { page } = await openPhone({
    pose: DEMO_POSES.tresCruces,
    signedInAs: createEmail(),
  });
  await chooseDestination(page, ZONE_DESTINATION_QUERY);
  await expect(findButton(page, 'Park at its edge')).toBeVisible();
  await expect(findButton(page, 'Go')).toBeDisabled();

  await addMissingPass(page);

  await expect(getRouteCards(page).first()).toContainText('Restricted zone');
  await expect(findButton(page, 'Go')).toBeEnabled();
});

test('a vignette opens its road, which then counts as toll-free', async ({
  openPhone,
}) => {
  const { page } = await openPhone({
    pose: { lat: -34.86, lng: -56.25, headingDeg: 0 },
    preferences: { useHov: false },
    signedInAs: createEmail(),
  });
  await chooseDestination(page, '-34.816, -56.255');
  await expect(page.getByText(/needs: Ruta 5 .* vignette/)).toBeVisible();

  await addMissingPass(page);

  const vignetteCards = getRouteCards(page).filter({ hasText: 'Vignette' });
  await expect(vignetteCards.first()).toContainText('No tolls');
});
