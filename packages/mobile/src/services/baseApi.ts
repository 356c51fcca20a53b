// The RTK Query API that the generated endpoints extend.

import {
  createAction,
  isRejectedWithValue,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import { toApiError, type ApiError } from './apiError';
import type { ServerConnection } from './serverConnection';

const UPLOAD_TIMEOUT_MS = 120_000;

interface ApiRequest {
  url: string;
  method?: string;
  body?: unknown;
  params?: Record<string, unknown>;
}

interface StateWithToken {
  session: { token: string | null };
}

/** The socket rejected the current session token, or the keychain has lost it. */
export const tokenRejected = createAction('api/tokenRejected');

/** Whether `action` ends a request whose session token the server rejected. */
export function hasRejectedToken(action: UnknownAction): boolean {
  if (!isRejectedWithValue(action)) return false;
  const { baseQueryMeta } = action.meta as {
    baseQueryMeta?: { isTokenRejected: boolean };
  };
  return baseQueryMeta?.isTokenRejected ?? false;
}

const sendRequest: BaseQueryFn<ApiRequest, unknown, ApiError> = async (
  { url, method, body, params },
  { extra, getState, signal }
) => {
  const { httpClient } = (extra as { server: ServerConnection }).server;
  const getToken = () => (getState() as StateWithToken).session.token;
  const token = getToken();
  const isUpload = body instanceof FormData;
  try {
    const response = await httpClient.request<unknown>({
      url,
      method,
      params,
      signal,
      data: body,
      timeout: isUpload ? UPLOAD_TIMEOUT_MS : undefined,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        // Without it, axios labels a form as URL-encoded on Android.
        ...(isUpload && { 'Content-Type': 'multipart/form-data' }),
      },
    });
    return { data: response.data };
  } catch (cause) {
    const error = toApiError(cause);
    // A late 401 for a previous token must not end the current session.
    const isTokenRejected =
      error.status === 401 && token !== null && token === getToken();
    return { error, meta: { isTokenRejected } };
  }
};

export const baseApi = createApi({
  baseQuery: sendRequest,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});
