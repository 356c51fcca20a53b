// Saves a search result as one of the user's places.

import { describeError } from '../../helpers/describeError';
import { truncateLabel } from '../../helpers/truncateLabel';
import { i18n } from '../../locales/i18n';
import {
  api,
  type PlaceKind,
  type SearchResult,
} from '../../services/api.generated';
import { toastShown } from '../toastSlice';
import type { AppThunk } from '../types';

/** Shows the outcome as a toast, and resolves whether the place was saved. */
export const savePlace =
  (
    { name, address, lat, lng }: SearchResult,
    kind: PlaceKind
  ): AppThunk<Promise<boolean>> =>
  async dispatch => {
    const isCustom = kind === 'custom';
    const label = isCustom
      ? truncateLabel(name)
      : i18n.t(`places.kinds.${kind}`);
    const { error } = await dispatch(
      api.endpoints.createSavedPlace.initiate({
        savedPlaceCreate: {
          label,
          kind,
          lat,
          lng,
          address: isCustom ? address : name,
        },
      })
    );
    dispatch(
      error
        ? toastShown(describeError(error), 'error')
        : toastShown(i18n.t('places.saved', { label }))
    );
    return !error;
  };
