// The RTK Query API that the generated endpoints extend.

import { createAction } from '@reduxjs/toolkit';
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

/** The server answered 401 to the current session token. */
export const tokenRejected = createAction('api/tokenRejected');

const sendRequest: BaseQueryFn<ApiRequest, unknown, ApiError> = async (
  { url, method, body, params },
  { dispatch, extra, getState, signal }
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
    if (error.status === 401 && token && token === getToken()) {
      dispatch(tokenRejected());
    }
    return { error };
  }
};

export const baseApi = createApi({
  baseQuery: sendRequest,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});
