// Limits that the server sets on account input, and the look of places and passes.

import type { PassKind, PlaceKind } from '../services/api.generated';
import { icons, palette } from '../theme';

/** Applies to a display name and to the label of a place or a pass. */
export const MAX_LABEL_LENGTH = 40;
export const MAX_SPEED_OFFSET_PCT = 20;
export const SIGN_IN_CODE_LENGTH = 6;

export const PLACE_KIND_ICONS: Record<PlaceKind, string> = {
  home: icons.home,
  work: icons.briefcase,
  custom: icons.star,
};

export const PASS_KINDS: PassKind[] = ['hov', 'vignette', 'zone'];

export const PASS_KIND_BADGES: Record<
  PassKind,
  { icon: string; color: string }
> = {
  hov: { icon: icons.accountMultiple, color: palette.blue },
  vignette: { icon: icons.highway, color: palette.violet },
  zone: { icon: icons.leaf, color: palette.green },
};
