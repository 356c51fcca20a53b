// Reads the `kind:region` identifier of a pass type.

import { PASS_KINDS } from '../../config/account';
import type { PassKind } from '../../services/api.generated';

/** Null for a kind that this version of the app does not know. */
export function parsePassType(
  type: string
): { kind: PassKind; region: string } | null {
  const kind = PASS_KINDS.find(candidate => type.startsWith(`${candidate}:`));
  return kind ? { kind, region: type.slice(kind.length + 1) } : null;
}
