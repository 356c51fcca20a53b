// Translates a failure into the driver's words.

import { i18n } from '../locales/i18n';
import { isApiError } from '../services/apiError';

export function describeError(error: unknown): string {
  const code = isApiError(error) ? error.code : 'internal_error';
  // The second key covers codes that a newer server has added.
  return i18n.t([`errors.${code}`, 'errors.internal_error']);
}
