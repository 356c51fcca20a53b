// Steps for alerts during a drive.

import { expect } from '@playwright/test';
import { AIRPORT_QUERY, driveTo } from '../planning/planningSteps';
import type { Phone } from '../support/Phone';
import { tapButton } from '../support/screenSteps';
import { reportAsAnotherDriver } from './reportSteps';

/** `phone` must be signed in. The car stands at the start of the route until the test sets a speed. */
export async function startSignedInDrive(phone: Phone): Promise<void> {
  await phone.setSpeed(0);
  await driveTo(phone.page, AIRPORT_QUERY);
  await tapButton(phone.page, 'Not now');
  await expect.poll(() => phone.listSpokenTexts()).not.toEqual([]);
}

/** Resolves once the phone has received the report. */
export async function reportPoliceAhead(
  phone: Phone,
  distanceM: number
): Promise<void> {
  const pose = await phone.evaluate(
    ({ car }, value) => car.getPoseAhead(value),
    distanceM
  );
  const report = await reportAsAnotherDriver(phone.page, {
    type: 'police',
    ...pose,
  });
  await phone.page.waitForFunction(
    id => id in window.clearway.store.getState().reports.byId,
    report.id
  );
}
