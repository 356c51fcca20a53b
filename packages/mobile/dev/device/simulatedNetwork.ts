// Cuts a server connection while the simulated device is offline.

import { AxiosError } from 'axios';
import type { ServerConnection } from '../../src/services/serverConnection';
import type { SimulatedDevice } from './SimulatedDevice';

export function applyConnectivity(
  server: ServerConnection,
  { isOnline }: SimulatedDevice
): ServerConnection {
  server.httpClient.interceptors.request.use(config => {
    if (isOnline.get()) return config;
    throw new AxiosError(
      'The simulated device is offline',
      AxiosError.ERR_NETWORK,
      config
    );
  });
  return {
    ...server,
    openSocket() {
      const socket = server.openSocket();
      const stopWatching = isOnline.watch(online => {
        if (!online) socket.close();
      });
      socket.addEventListener('close', stopWatching);
      return socket;
    },
  };
}
