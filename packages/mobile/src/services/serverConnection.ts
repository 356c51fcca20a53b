// The HTTP client and the socket factory for one server address.

import axios, { type AxiosInstance } from 'axios';

export const REQUEST_TIMEOUT_MS = 10_000;

export interface ServerConnection {
  apiUrl: string;
  httpClient: AxiosInstance;
  openSocket(): WebSocket;
}

export function createServerConnection(address: string): ServerConnection {
  const apiUrl = address.replace(/\/$/, '');
  return {
    apiUrl,
    httpClient: axios.create({
      baseURL: apiUrl,
      timeout: REQUEST_TIMEOUT_MS,
      transitional: { clarifyTimeoutError: true },
    }),
    openSocket: () =>
      new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/realtime`),
  };
}
