import { DEMO_POSES } from '../../dev/device/demoPoses';
import {
  driveToOffset,
  getActiveRoute,
  getManeuverBanner,
  getTripEstimate,
  startAirportDrive,
} from '../driving/driveSteps';
import {
  chooseDestination,
  ZONE_DESTINATION_QUERY,
} from '../planning/planningSteps';
import { expect, test } from '../support/fixtures';
import { tapLabel } from '../support/mapSteps';
import {
  chooseOption,
  findButton,
  findHeading,
  goBack,
  openMenuPage,
  tapButton,
} from '../support/screenSteps';
import { createEmail, MODERATOR_EMAIL } from '../support/sessions';
import {
  arriveNearParking,
  getParkingRows,
  getStopRows,
  importStationPrices,
  openAlongRoute,
  requestPriceUpdate,
  savePetrolPrice,
  STATION_POSE,
} from './stopSteps';

const PRICE_PATTERN = /\$U\s[\d.]+/;

test('a fuel stop is added mid-drive', async ({ openPhone }) => {
  const phone = await openPhone();
  const { page } = phone;
  await startAirportDrive(phone);
  await driveToOffset(phone, 600);
  const previousRoute = await getActiveRoute(phone);

  await tapButton(page, 'Search along route');
  await getStopRows(page).first().click();
  await tapButton(page, 'Add stop');

  await expect(getTripEstimate(page)).toBeVisible();
  const plan = await phone.evaluate(
    ({ store }) => store.getState().drive.active!.plan
  );
  expect(plan.stops).toMatchObject([{ category: 'fuel' }]);
  expect(plan.route.id).not.toBe(previousRoute.id);
});

test('the label of the lowest price opens its station', async ({
  openPhone,
}) => {
  const { page } = await openPhone();
  await openAlongRoute(page);
  await chooseOption(page, 'Lowest price');
  const rowText = await getStopRows(page).first().innerText();

  await tapLabel(page, rowText.match(PRICE_PATTERN)![0]);

  await expect(findHeading(page, rowText.split('\n')[0]!)).toBeVisible();
});

test('the parking card on arrival starts a drive to the chosen lot', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await arriveNearParking(phone);
  await expect(findHeading(phone.page, 'Parking nearby')).toBeVisible();

  await getParkingRows(phone.page)
    .filter({ hasText: /min walk.*per hour/ })
    .first()
    .click();

  await expect(getManeuverBanner(phone.page)).toBeVisible();
  expect(
    await phone.evaluate(
      ({ store }) => store.getState().drive.active!.plan.destination.category
    )
  ).toBe('parking');
});

test('parking at the edge of a zone needs no pass', async ({ openPhone }) => {
  const { page } = await openPhone({ pose: DEMO_POSES.tresCruces });
  await chooseDestination(page, ZONE_DESTINATION_QUERY);

  await tapButton(page, 'Park at its edge');
  await getParkingRows(page).first().click();

  await expect(findButton(page, 'Go')).toBeEnabled();
});

test('a driver at a station corrects a refused price and sees it listed', async ({
  openPhone,
}) => {
  const { page } = await openPhone({
    pose: STATION_POSE,
    signedInAs: createEmail(),
  });
  await requestPriceUpdate(page);
  await savePetrolPrice(page, '7425');
  await expect(page.getByRole('alert')).toContainText('That price looks wrong');

  await savePetrolPrice(page, '74,25');

  await expect(page.getByText('$U 74.25')).toBeVisible();
});

test('a moderator corrects the refused line of an import and sees its price listed', async ({
  openPhone,
}) => {
  const { page } = await openPhone({
    pose: STATION_POSE,
    signedInAs: MODERATOR_EMAIL,
  });
  await openMenuPage(page, 'Import prices');
  await importStationPrices(page, { petrol: '73,15', diesel: 'n/a' });
  await expect(page.getByText('Line 3 of prices.csv')).toBeVisible();

  await importStationPrices(page, { petrol: '73,15', diesel: '49,10' });

  await expect(findHeading(page, 'Import finished')).toBeVisible();
  await goBack(page);
  await openAlongRoute(page);
  await expect(getStopRows(page).filter({ hasText: 'nearby' })).toContainText(
    '$U 73.15'
  );
});
