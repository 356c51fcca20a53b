import type { Page } from '@playwright/test';
import { DEMO_POSES } from '../dev/device/demoPoses';
import type { LatLng } from '../src/services/api.generated';
import { findButton } from './support/account';
import { expect, test } from './support/fixtures';
import {
  dropPin,
  getMap,
  listDrawnFeatures,
  projectPosition,
  tapAlert,
} from './support/map';
import {
  chooseFirstResult,
  getRouteCards,
  openPreview,
} from './support/planning';
import { getAlertDetail, reportAsAnotherDriver } from './support/reports';

const NEARBY_POSITION = { lat: -34.9125, lng: -56.1505 };
/** The puck lies on the road, a few metres from the fix. */
const CENTER_TOLERANCE_PX = 25;

/** The distance of `position` from the middle of the map above the sheet. */
async function measureOffCenterPx(page: Page, position: LatLng) {
  const { x, y } = await projectPosition(page, position);
  const menu = (await findButton(page, 'Menu').boundingBox())!;
  const search = (await findButton(page, 'Where to?').boundingBox())!;
  return Math.hypot(
    x - page.viewportSize()!.width / 2,
    y - (menu.y + search.y) / 2
  );
}

const expectCentered = (page: Page, position: LatLng) =>
  expect
    .poll(() => measureOffCenterPx(page, position))
    .toBeLessThan(CENTER_TOLERANCE_PX);

test('the map centers on the device position', async ({ openPhone }) => {
  const { page } = await openPhone({ pose: DEMO_POSES.plazaIndependencia });

  await expectCentered(page, DEMO_POSES.plazaIndependencia);
});

test('the locate button centers a map that was panned', async ({
  openPhone,
}) => {
  const { page } = await openPhone();
  await expectCentered(page, DEMO_POSES.pocitos);
  await page.mouse.move(100, 200);
  await page.mouse.down();
  await page.mouse.move(250, 400, { steps: 4 });
  await page.mouse.up();
  await expect
    .poll(() => measureOffCenterPx(page, DEMO_POSES.pocitos))
    .toBeGreaterThan(100);

  await findButton(page, 'Show my location').click();

  await expectCentered(page, DEMO_POSES.pocitos);
});

test('a tapped alert stays visible above its detail sheet', async ({
  openPhone,
}) => {
  const { page } = await openPhone();
  const report = await reportAsAnotherDriver(page, {
    lat: -34.9205,
    lng: -56.1486,
  });
  await expectCentered(page, DEMO_POSES.pocitos);

  await tapAlert(page, report);

  const heading = getAlertDetail(page).getByRole('heading');
  await expect(heading).toBeInViewport();
  await expect
    .poll(() => listDrawnFeatures(page, 'report-pins'))
    .toMatchObject([{ id: report.id, isSelected: true }]);
  const pin = await projectPosition(page, report);
  expect(pin.y).toBeLessThan((await heading.boundingBox())!.y - 100);
});

test('a long press drops a pin to drive to', async ({ openPhone }) => {
  const { page } = await openPhone();
  await expectCentered(page, DEMO_POSES.pocitos);
  await dropPin(page, NEARBY_POSITION);
  await expect(page.getByRole('heading', { name: 'Brasil' })).toBeVisible();

  await findButton(page, 'Drive here').click();

  await expect(findButton(page, /^To Avenida Brasil/)).toBeVisible();
  await expect(getRouteCards(page).first()).toContainText(/\d min/);
});

test('without location permission, routes start at a manual point and Go is disabled', async ({
  openPhone,
}) => {
  const { page } = await openPhone({ permission: 'denied' });
  await findButton(page, /^Set a start point/).click();
  await chooseFirstResult(page, 'Estadio Centenario');

  await openPreview(page, 'Teatro Solis');

  await expect(findButton(page, /^From Estadio Centenario/)).toBeVisible();
  await expect(findButton(page, 'Go')).toBeDisabled();
});

test('location that is allowed in system settings takes effect on return', async ({
  openPhone,
}) => {
  const phone = await openPhone({ permission: 'denied' });
  await findButton(phone.page, 'Open Settings').click();
  expect(await phone.evaluate(({ device }) => device.settingsOpenCount)).toBe(
    1
  );

  await phone.evaluate(({ device }) =>
    device.changeLocationPermission('granted')
  );

  await expectCentered(phone.page, DEMO_POSES.pocitos);
});

test('a driver outside the region is told where routes exist', async ({
  openPhone,
}) => {
  const { page } = await openPhone({ pose: DEMO_POSES.zurich });

  await expect(page.getByText('You’re outside Montevideo')).toBeVisible();
  await expect(getMap(page)).toBeVisible();
});
