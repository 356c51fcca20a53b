// The last few places, one tap from Route Preview.

import { useTranslation } from 'react-i18next';
import { useOpenPreview } from '../../../hooks/planning/useOpenPreview';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import {
  recentPlaceAdded,
  selectRecentPlaces,
} from '../../../store/planning/recentPlacesSlice';
import { ListSection } from '../../lists/ListSection';
import { getPlaceKey, PlaceRow } from '../../search/PlaceRow';

const SHOWN_PLACE_COUNT = 2;

export function RecentPlaceList() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const openPreview = useOpenPreview();
  const places = useAppSelector(selectRecentPlaces);
  if (places.length === 0) return null;
  return (
    <ListSection title={t('search.recent')} variant="plain">
      {places.slice(0, SHOWN_PLACE_COUNT).map(place => (
        <PlaceRow
          key={getPlaceKey(place)}
          isRecent
          place={place}
          onPress={() => {
            dispatch(recentPlaceAdded(place));
            openPreview(place);
          }}
        />
      ))}
    </ListSection>
  );
}
