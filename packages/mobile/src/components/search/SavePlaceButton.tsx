// A star that saves a place. Once filled, it leads to Saved Places.

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isSamePosition } from '../../helpers/positions';
import { useRequireSignIn } from '../../hooks/account/useRequireSignIn';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { SearchResult } from '../../services/api.generated';
import { selectSavedPlaces } from '../../store/account/savedPlacesSlice';
import { savePlace } from '../../store/account/savePlace';
import { icons } from '../../theme';
import { IconButton } from '../controls/IconButton';

export function SavePlaceButton({ place }: { place: SearchResult }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  const [isSaving, setIsSaving] = useState(false);
  const isSaved = useAppSelector(selectSavedPlaces).some(saved =>
    isSamePosition(saved, place)
  );

  async function saveAsCustomPlace() {
    setIsSaving(true);
    await dispatch(savePlace(place, 'custom'));
    setIsSaving(false);
  }

  return isSaved ? (
    <IconButton
      icon={icons.star}
      label={t('search.isSaved', { name: place.name })}
      variant="plain"
      color="primaryText"
      onPress={() => navigation.navigate('SavedPlaces')}
    />
  ) : (
    <IconButton
      icon={icons.starOutline}
      label={t('search.savePlace', { name: place.name })}
      variant="plain"
      color="secondaryText"
      disabled={isSaving}
      onPress={() => requireSignIn('place', saveAsCustomPlace)}
    />
  );
}
