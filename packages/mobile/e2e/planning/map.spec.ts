import type { Page } from '@playwright/test';
import { DEMO_POSES } from '../../dev/device/demoPoses';
import type { LatLng } from '../../src/services/api.generated';
import { expect, test } from '../support/fixtures';
import { listDrawnFeatures, projectPosition } from '../support/mapSteps';
import { findButton, tapButton } from '../support/screenSteps';
import { chooseFirstResult, openPreview } from './planningSteps';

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

test('the map centers on the device position', async ({ openPhone }) => {
  const { page } = await openPhone({ pose: DEMO_POSES.plazaIndependencia });

  await expect
    .poll(() => measureOffCenterPx(page, DEMO_POSES.plazaIndependencia))
    .toBeLessThan(CENTER_TOLERANCE_PX);
});

test('without location permission, routes start at a manual point and Go is disabled', async ({
  openPhone,
}) => {
  const { page } = await openPhone({ permission: 'denied' });
  await tapButton(page, /^Set a start point/);
  await chooseFirstResult(page, 'Estadio Centenario');

  await openPreview(page, 'Teatro Solis');

  await expect(findButton(page, /^From Estadio Centenario/)).toBeVisible();
  await expect(findButton(page, 'Go')).toBeDisabled();
});

test.describe('with the demo basemap', () => {
  test.use({ hasBlankBasemap: false });

  test('the map draws the streets around the device', async ({ openPhone }) => {
    const { page } = await openPhone();

    await expect.poll(() => listDrawnFeatures(page, 'street')).not.toEqual([]);
  });
});
