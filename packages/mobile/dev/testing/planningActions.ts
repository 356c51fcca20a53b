// Steps that the planning tests share.

import type { UnknownAction } from '@reduxjs/toolkit';
import type { Route } from '../../src/services/api.generated';
import { destinationChosen } from '../../src/store/planning/planSlice';
import { buildPlace, buildRoute, toPosition } from '../fixtures/drawnRoutes';
import { flushPromises, startTestApp, type TestApp } from './startTestApp';

export const MUSEUM = buildPlace('Museum', '0,3000');

/** Each response has new route ids, as the server's has. */
export function serveRoutes({ server }: TestApp, routes: Partial<Route>[]) {
  server.respondTo('POST /routes', () => ({
    routes: routes.map(fields => buildRoute('0,0 0,3000', fields)),
    warnings: [],
  }));
}

export async function dispatchAndFlush(
  { store }: TestApp,
  action: UnknownAction
): Promise<void> {
  store.dispatch(action);
  await flushPromises();
}

/** Starts an app whose car is parked at 0,0, with `routes` to the museum loaded. */
export async function startWithPlan(
  routes: Partial<Route>[] = [{ via: 'Main Street' }, { via: 'Coast Road' }]
): Promise<TestApp> {
  const app = await startTestApp();
  serveRoutes(app, routes);
  app.device.emitFix(toPosition('0,0'));
  await dispatchAndFlush(app, destinationChosen(MUSEUM));
  return app;
}
