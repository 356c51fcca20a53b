// A star that saves a place. Once filled, it deletes the place after confirmation.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isSamePosition } from '../../helpers/positions';
import { useRequireSignIn } from '../../hooks/account/useRequireSignIn';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { SearchResult } from '../../services/api.generated';
import { selectSavedPlaces } from '../../store/account/savedPlacesSlice';
import { savePlace } from '../../store/account/savePlace';
import { icons } from '../../theme';
import { DeletePlaceDialog } from '../account/DeletePlaceDialog';
import { IconButton } from '../controls/IconButton';

export function SavePlaceButton({ place }: { place: SearchResult }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const requireSignIn = useRequireSignIn();
  const [isConfirming, setIsConfirming] = useState(false);
  const savedPlace = useAppSelector(selectSavedPlaces).find(saved =>
    isSamePosition(saved, place)
  );
  const saving = useAsyncAction(() => dispatch(savePlace(place, 'custom')));

  if (!savedPlace) {
    return (
      <IconButton
        icon={icons.starOutline}
        label={t('search.savePlace', { name: place.name })}
        variant="secondary"
        disabled={saving.isRunning}
        onPress={() => requireSignIn('place', saving.run)}
      />
    );
  }
  return (
    <>
      <IconButton
        icon={icons.star}
        label={t('search.isSaved', { name: place.name })}
        variant="plain"
        color="primaryText"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <DeletePlaceDialog
          place={savedPlace}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
