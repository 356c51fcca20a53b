// Mirrors the device's state into the store, and the language into i18next.

import { isAnyOf } from '@reduxjs/toolkit';
import { i18n, resolveLocale } from '../../locales/i18n';
import { api } from '../../services/api.generated';
import { appStarted, appStopped } from '../appEvents';
import { preferencesChanged } from '../preferencesSlice';
import type { StartListening } from '../types';
import {
  connectivityChanged,
  foregroundChanged,
  selectIsOnline,
} from './deviceSlice';

export function addDeviceListeners(startListening: StartListening): void {
  startListening({
    actionCreator: appStarted,
    async effect(_, { dispatch, extra, getState, take }) {
      const { system } = extra.adapters;
      const stopWatchingConnectivity = system.watchConnectivity(isOnline => {
        if (isOnline === selectIsOnline(getState())) return;
        dispatch(connectivityChanged(isOnline));
        if (isOnline) dispatch(api.internalActions.onOnline());
      });
      const stopWatchingForeground = system.watchForeground(isForeground =>
        dispatch(foregroundChanged(isForeground))
      );
      await take(appStopped.match);
      stopWatchingConnectivity();
      stopWatchingForeground();
    },
  });

  startListening({
    matcher: isAnyOf(appStarted, preferencesChanged),
    async effect(_, { extra, getState }) {
      const locale = resolveLocale(
        getState().preferences.language,
        extra.adapters.system.getLocale().languageTag
      );
      if (locale !== i18n.language) await i18n.changeLanguage(locale);
    },
  });
}
