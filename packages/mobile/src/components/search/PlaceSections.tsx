// The saved places and the recent places on Search. An empty one is hidden.

import { useTranslation } from 'react-i18next';
import { PLACE_KIND_ICONS } from '../../config/account';
import { toDestination } from '../../helpers/planning/savedPlaces';
import { useAppDispatch } from '../../hooks/useStore';
import type { SavedPlace, SearchResult } from '../../services/api.generated';
import { recentPlaceRemoved } from '../../store/planning/recentPlacesSlice';
import { icons, iconSizes } from '../../theme';
import { IconButton } from '../controls/IconButton';
import { ListSection } from '../lists/ListSection';
import { getPlaceKey, PlaceRow } from './PlaceRow';

interface PlaceSectionProps<Place> {
  places: Place[];
  onChoose(place: SearchResult): void;
}

export function SavedPlaceSection({
  places,
  onChoose,
}: PlaceSectionProps<SavedPlace>) {
  const { t } = useTranslation();
  if (places.length === 0) return null;
  return (
    <ListSection title={t('search.saved')} variant="plain">
      {places.map(saved => (
        <PlaceRow
          key={saved.id}
          place={toDestination(saved)}
          icon={PLACE_KIND_ICONS[saved.kind]}
          onPress={() => onChoose(toDestination(saved))}
        />
      ))}
    </ListSection>
  );
}

export function RecentPlaceSection({
  places,
  onChoose,
}: PlaceSectionProps<SearchResult>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  if (places.length === 0) return null;
  return (
    <ListSection title={t('search.recent')} variant="plain">
      {places.map(place => (
        <PlaceRow
          key={getPlaceKey(place)}
          isRecent
          place={place}
          onPress={() => onChoose(place)}
          action={
            <IconButton
              icon={icons.close}
              iconSize={iconSizes.sm}
              label={t('search.removeRecent', { name: place.name })}
              variant="secondary"
              onPress={() => dispatch(recentPlaceRemoved(place))}
            />
          }
        />
      ))}
    </ListSection>
  );
}
