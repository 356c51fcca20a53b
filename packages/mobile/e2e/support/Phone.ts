// One user's phone: a page that runs the preview, and its simulated device.

import type { JSHandle, Page } from '@playwright/test';
import type { PreviewHandle } from '../../dev/browser/previewHandle';

export class Phone {
  constructor(readonly page: Page) {}

  /** Runs `action` in the page. It cannot use variables of the test. */
  async evaluate<Result, Argument = undefined>(
    action: (preview: PreviewHandle, argument: Argument) => Result,
    argument?: Argument
  ): Promise<Result> {
    const preview: JSHandle = await this.page.waitForFunction(
      () => window.clearway
    );
    return preview.evaluate(
      action as (preview: PreviewHandle, argument: unknown) => Result,
      argument as unknown
    );
  }

  /** Freezes the device's clock, then drives `seconds`, one fix per second. */
  async driveFor(seconds: number): Promise<void> {
    // A fix is lost until the app has started to watch the position.
    await this.page.waitForFunction(
      () => window.clearway?.device.positionWatchers.size
    );
    await this.evaluate(async ({ car }, fixCount) => {
      car.timeRate.set(0);
      for (let index = 0; index < fixCount; index += 1) {
        car.driveOneSecond();
        // Lets responses and listeners run between two fixes.
        await new Promise(resolve => setTimeout(resolve));
      }
    }, seconds);
  }

  /** The device then emits one fix per real second. */
  resumeClock(): Promise<void> {
    return this.evaluate(({ car }) => car.timeRate.set(1));
  }

  /** Null follows the speed limit on a route, and parks without one. */
  setSpeed(speedKph: number | null): Promise<void> {
    return this.evaluate(({ car }, value) => car.speedKph.set(value), speedKph);
  }

  /** Drives parallel to the route until the app takes a new one. */
  leaveRoute(distanceM: number): Promise<void> {
    return this.evaluate(
      ({ car }, value) => car.offRouteM.set(value),
      distanceM
    );
  }

  setOnline(isOnline: boolean): Promise<void> {
    return this.evaluate(
      ({ device }, value) => device.isOnline.set(value),
      isOnline
    );
  }

  setGps(hasGps: boolean): Promise<void> {
    return this.evaluate(
      ({ device }, value) => device.hasGps.set(value),
      hasGps
    );
  }

  listSpokenTexts(): Promise<string[]> {
    return this.evaluate(({ device }) => device.spokenTexts);
  }
}
