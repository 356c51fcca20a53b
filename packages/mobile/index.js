// The phone's entry point: builds the native adapters and the store.

import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { CarMap } from './src/components/car/CarMap';
import { AppProviders } from './src/context/AppProviders';
import { readBuildSettings } from './src/platform/buildSettings';
import { createNativeAdapters } from './src/platform/createNativeAdapters';
import { MissingServerMessage } from './src/platform/MissingServerMessage';
import { createServerConnection } from './src/services/serverConnection';
import { createAppStore } from './src/store/createAppStore';

function createRootComponent({ apiUrl, mapboxAccessToken }) {
  if (!apiUrl) return MissingServerMessage;

  const server = createServerConnection(apiUrl);
  const adapters = createNativeAdapters({
    apiUrl: server.apiUrl,
    mapboxAccessToken,
    CarMap: props => (
      <AppProviders adapters={adapters} store={store}>
        <CarMap {...props} />
      </AppProviders>
    ),
  });
  const store = createAppStore({ adapters, server });
  return () => <App adapters={adapters} store={store} />;
}

// This runs at load time, because a car can start the app without the phone's screen.
const RootComponent = createRootComponent(readBuildSettings());
AppRegistry.registerComponent(appName, () => RootComponent);
