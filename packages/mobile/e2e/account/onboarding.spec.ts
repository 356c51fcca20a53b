import { DEMO_POSES } from '../../dev/device/demoPoses';
import { expect, test } from '../support/fixtures';
import { readMapCenter } from '../support/mapSteps';
import {
  findButton,
  findHeading,
  openMenuPage,
  tapButton,
} from '../support/screenSteps';

test('a fresh install centers the map on the device and prompts to add home', async ({
  openPhone,
}) => {
  const pose = DEMO_POSES.airport;
  const { page } = await openPhone({ isFreshInstall: true, pose });

  await tapButton(page, 'Allow location');
  await tapButton(page, 'Allow notifications');
  await tapButton(page, 'Continue');
  await tapButton(page, 'Continue as guest');

  await expect
    .poll(() => readMapCenter(page))
    .toEqual([expect.closeTo(pose.lng, 3), expect.closeTo(pose.lat, 3)]);
  await openMenuPage(page, 'Saved places');
  await expect(findHeading(page, 'Get home in one tap')).toBeVisible();
  await expect(findButton(page, 'Add home')).toBeVisible();
});
