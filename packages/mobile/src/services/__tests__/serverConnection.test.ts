import { AxiosError } from 'axios';
import { toApiError } from '../apiError';
import { createServerConnection } from '../serverConnection';

test('a request has a timeout of 10 s', () => {
  const { httpClient } = createServerConnection('http://localhost');

  expect(httpClient.defaults.timeout).toBe(10_000);
});

test.each([
  [AxiosError.ETIMEDOUT, 'timeout'],
  [AxiosError.ERR_NETWORK, 'unreachable'],
])('the axios error %s has the code %s', (axiosCode, expected) => {
  expect(toApiError(new AxiosError('', axiosCode)).code).toBe(expected);
});
