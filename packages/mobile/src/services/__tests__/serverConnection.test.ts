import { AxiosError } from 'axios';
import { toApiError } from '../apiError';
import { createServerConnection } from '../serverConnection';

test('axios reports a timeout as ETIMEDOUT', () => {
  const { httpClient } = createServerConnection('http://localhost');

  expect(httpClient.defaults.transitional?.clarifyTimeoutError).toBe(true);
});

test.each([
  [AxiosError.ETIMEDOUT, 'timeout'],
  [AxiosError.ERR_NETWORK, 'unreachable'],
])('the axios error %s has the code %s', (axiosCode, expected) => {
  expect(toApiError(new AxiosError('', axiosCode)).code).toBe(expected);
});
