// The contexts that every component tree needs: the phone's and the car's.

import type { PropsWithChildren } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Provider } from 'react-redux';
import { i18n } from '../locales/i18n';
import type { DeviceAdapters } from '../platform/types';
import type { AppStore } from '../store/createAppStore';
import { AdaptersContext } from './AdaptersContext';
import { AppearanceProvider } from './ThemeContext';

export interface AppProps {
  adapters: DeviceAdapters;
  store: AppStore;
}

export function AppProviders({
  adapters,
  store,
  children,
}: PropsWithChildren<AppProps>) {
  return (
    <Provider store={store}>
      <AdaptersContext value={adapters}>
        <I18nextProvider i18n={i18n}>
          <AppearanceProvider>{children}</AppearanceProvider>
        </I18nextProvider>
      </AdaptersContext>
    </Provider>
  );
}
