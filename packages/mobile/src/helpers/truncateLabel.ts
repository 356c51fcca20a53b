// Shortens a generated label to the length that the server accepts.

import { MAX_LABEL_LENGTH } from '../config/account';

/** Counts code points, so that it never splits a surrogate pair. */
export function truncateLabel(text: string): string {
  return Array.from(text).slice(0, MAX_LABEL_LENGTH).join('');
}
