import { findButton } from './support/account';
import { expect, test } from './support/fixtures';
import { listDrawnFeatures, tapLabel } from './support/map';
import { getTimeSheet, openTimeSheet, pickTime } from './support/plannedTime';
import {
  AIRPORT_QUERY,
  chooseFirstResult,
  getRouteCards,
  getSearchResults,
  openPreview,
  searchPlace,
  typeQuery,
  waitForRoutes,
} from './support/planning';
import { signIn } from './support/signIn';

/** On Avenida de las Américas, the demo's toll road. */
const TOLL_ROAD_QUERY = '-34.874865, -56.033214';

test('with avoid tolls on, no listed route shows a toll cost', async ({
  openPhone,
}) => {
  const { page } = await openPhone();
  await signIn(page);
  await openPreview(page, AIRPORT_QUERY);
  const cards = getRouteCards(page);
  await expect(cards.first()).toContainText(/Toll UYU\s160/);

  await page.getByRole('checkbox', { name: 'Avoid tolls' }).click();

  await expect(cards.first()).toContainText('No tolls');
  await expect(cards.filter({ hasNotText: 'No tolls' })).toHaveCount(0);
});

test('the toll route is shown with a warning when no other exists', async ({
  openPhone,
}) => {
  const { page } = await openPhone({ preferences: { avoidTolls: true } });

  await openPreview(page, TOLL_ROAD_QUERY);

  await expect(page.getByText('There’s no toll-free route')).toBeVisible();
  await expect(getRouteCards(page).first()).toContainText(/Toll UYU\s160/);
});

test('a departure tomorrow at 08:00 shows a planned ETA', async ({
  openPhone,
}) => {
  const { page } = await openPhone();
  await openPreview(page, AIRPORT_QUERY);
  await openTimeSheet(page);

  await pickTime(page, 1, '08:00');
  await findButton(page, 'Set time').click();

  await expect(
    page.getByText(/^Leave tomorrow 08:00 · arrive 08:[1-5]\d$/)
  ).toBeVisible();
});

test('a departure yesterday shows a validation error', async ({
  openPhone,
}) => {
  const { page } = await openPhone();
  await openPreview(page, 'Teatro Solis');
  await openTimeSheet(page);

  await pickTime(page, -1, '08:00');

  await expect(getTimeSheet(page).getByRole('alert')).toHaveText(
    'Choose a time in the future.'
  );
  await expect(findButton(page, 'Set time')).toBeDisabled();
});

test('tapping the label of an alternative selects it', async ({
  openPhone,
}) => {
  const { page } = await openPhone();
  await openPreview(page, 'Teatro Solis');
  const secondCard = getRouteCards(page).nth(1);
  const [duration] = (await secondCard.innerText()).match(/\d+ min/)!;

  await tapLabel(page, duration);

  await expect(secondCard).toBeChecked();
});

test('stops are added, reordered and removed', async ({ openPhone }) => {
  const { page } = await openPhone();
  await openPreview(page, 'Teatro Solis');
  for (const stop of ['Estadio Centenario', 'Montevideo Shopping']) {
    await findButton(page, 'Add a stop').click();
    await chooseFirstResult(page, stop);
  }

  await findButton(page, 'Move Montevideo Shopping earlier').click();
  await findButton(page, /^Remove /)
    .first()
    .click();

  await waitForRoutes(page);
  await expect(findButton(page, /^Remove /)).toHaveAccessibleName(
    'Remove Estadio Centenario'
  );
  await expect
    .poll(async () =>
      (await listDrawnFeatures(page, 'places')).map(({ image }) => image).sort()
    )
    .toEqual(['destination', 'stop']);
});

test('a failed search keeps the last results, with an error line', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  const { page } = phone;
  await searchPlace(page, 'Teatro Sol');
  await phone.setOnline(false);

  await typeQuery(page, 'Teatro Solis');

  await expect(page.getByRole('alert')).toContainText('Can’t reach Clearway');
  await expect(getSearchResults(page)).toContainText('Teatro Solís');
});
