// Stops along the route, parking and prices, in each of their states.

import { DEMO_POSES } from '../../dev/device/demoPoses';
import { driveToOffset, startAirportDrive } from '../driving/driveSteps';
import {
  AIRPORT_QUERY,
  chooseDestination,
  openPreview,
  ZONE_DESTINATION_QUERY,
} from '../planning/planningSteps';
import {
  arriveNearParking,
  chooseStationPriceFile,
  getParkingRows,
  getStopRows,
  importStationPrices,
  openAlongRoute,
  openPriceEditor,
  openPriceImport,
  savePetrolPrice,
  STATION_POSE,
} from '../stops/stopSteps';
import { captureScreen, scaleText, VIEWPORTS } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { chooseOption, findButton, findHeading } from '../support/screenSteps';
import { MODERATOR_EMAIL } from '../support/sessions';

test('along the route', async ({ openPhone }) => {
  const { page } = await openPhone();
  await openAlongRoute(page);
  await captureScreen(page, 'stops-fuel');

  await getStopRows(page)
    .filter({ hasText: 'May be outdated' })
    .first()
    .click();
  await expect(findButton(page, 'Add stop')).toBeInViewport();
  await captureScreen(page, 'stops-station');

  await findButton(page, 'Close').click();
  await chooseOption(page, 'Charging');
  await expect(getStopRows(page).first()).toContainText('kW');
  await findButton(page, 'Any plug').click();
  await captureScreen(page, 'stops-charging');
});

test('a trip with the maximum stop count', async ({ openPhone }) => {
  const phone = await openPhone();
  const { page } = phone;
  await openPreview(page, AIRPORT_QUERY);
  const { lat, lng } = STATION_POSE;
  await phone.evaluate(
    ({ store }, stops) =>
      store.dispatch({ type: 'plan/stopsChanged', payload: stops }),
    Array(8).fill({ lat, lng, name: 'Station', address: '', category: 'fuel' })
  );
  await findButton(page, 'Along your route').click();
  await expect(getStopRows(page).first()).toBeVisible();
  await captureScreen(page, 'stops-trip-full');
});

test('on a drive', async ({ openPhone }) => {
  const phone = await openPhone();
  const { page } = phone;
  await startAirportDrive(phone);
  await driveToOffset(phone, 600);
  await findButton(page, 'Search along route').click();
  await expect(getStopRows(page).first()).toBeVisible();
  await chooseOption(page, 'Parking');
  await expect(page.getByText('per hour').first()).toBeVisible();
  await captureScreen(page, 'stops-parking-on-drive');

  await page.route(/poi\?.*kind=ev/, route =>
    route.fulfill({ json: { pois: [] } })
  );
  await chooseOption(page, 'Charging');
  await expect(findHeading(page, 'No chargers ahead')).toBeVisible();
  await captureScreen(page, 'stops-empty');

  await phone.setOnline(false);
  await chooseOption(page, 'Fuel');
  await expect(findButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'stops-offline');
});

test('large text on a small phone', async ({ openPhone }) => {
  const { page } = await openPhone({ viewport: VIEWPORTS.small });
  await openAlongRoute(page);
  await scaleText(page, 1.3);
  await captureScreen(page, 'stops-small-large-text');
});

test('parking on arrival', async ({ openPhone }) => {
  const phone = await openPhone();
  await arriveNearParking(phone);
  await captureScreen(phone.page, 'stops-arrival-parking');
});

test('parking outside a zone', async ({ openPhone }) => {
  const { page } = await openPhone({ pose: DEMO_POSES.tresCruces });
  await chooseDestination(page, ZONE_DESTINATION_QUERY);
  await findButton(page, 'Park at its edge').click();
  await expect(getParkingRows(page).first()).toBeVisible();
  await captureScreen(page, 'stops-zone-parking');
});

test('price editor', async ({ openPhone }) => {
  const { page } = await openPhone({ pose: STATION_POSE });
  await openPriceEditor(page);
  await savePetrolPrice(page, '7690');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'stops-price-editor');
});

test('price import', async ({ openPhone }) => {
  const { page } = await openPhone();
  await openPriceImport(page);
  await captureScreen(page, 'price-import');

  await importStationPrices(page, { petrol: '769', kerosene: '60,10' });
  await expect(findHeading(page, 'What to fix')).toBeVisible();
  await captureScreen(page, 'price-import-refused');

  await importStationPrices(page, { petrol: '76,90', diesel: '49,10' });
  await expect(findHeading(page, 'Import finished')).toBeVisible();
  await captureScreen(page, 'price-import-finished');
});

test('a refused price import in Spanish', async ({ openPhone }) => {
  const { page } = await openPhone({
    locale: 'es-UY',
    signedInAs: MODERATOR_EMAIL,
  });
  await findButton(page, 'Menú').click();
  await findButton(page, 'Importar precios').click();
  await chooseStationPriceFile(page, {
    petrol: '769',
    queroseno: '60,10',
    diesel: 's/d',
  });
  await findButton(page, 'Importar').click();
  await expect(findHeading(page, 'Qué corregir')).toBeVisible();
  await captureScreen(page, 'price-import-refused-spanish');
});
