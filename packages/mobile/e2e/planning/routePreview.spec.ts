import { expect, test } from '../support/fixtures';
import { findButton, tapButton } from '../support/screenSteps';
import { createEmail } from '../support/sessions';
import { getTimeSheet, openTimeSheet, pickTime } from './plannedTimeSteps';
import { AIRPORT_QUERY, getRouteCards, openPreview } from './planningSteps';

/** On Avenida de las Américas, the demo's toll road. */
const TOLL_ROAD_QUERY = '-34.874865, -56.033214';

test('with avoid tolls on, no listed route shows a toll cost', async ({
  openPhone,
}) => {
  const { page } = await openPhone({ signedInAs: createEmail() });
  await openPreview(page, AIRPORT_QUERY);
  const cards = getRouteCards(page);
  await expect(cards.first()).toContainText(/Toll \$U\s160/);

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
  await expect(getRouteCards(page).first()).toContainText(/Toll \$U\s160/);
});

test('a departure tomorrow at 08:00 shows a planned ETA', async ({
  openPhone,
}) => {
  const { page } = await openPhone();
  await openPreview(page, AIRPORT_QUERY);
  await openTimeSheet(page);

  await pickTime(page, 1, '08:00');
  await tapButton(page, 'Set time');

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
