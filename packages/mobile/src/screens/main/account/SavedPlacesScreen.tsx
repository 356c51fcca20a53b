// Home, work and the user's other places.

import { useTranslation } from 'react-i18next';
import { SavedPlaceRow } from '../../../components/account/SavedPlaceRow';
import { IconBadge } from '../../../components/base/IconBadge';
import { Button } from '../../../components/controls/Button';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { ErrorLine } from '../../../components/feedback/ErrorLine';
import { Page } from '../../../components/layout/Page';
import { ListRow } from '../../../components/lists/ListRow';
import { ListSection } from '../../../components/lists/ListSection';
import { ListSkeleton } from '../../../components/lists/ListSkeleton';
import { PLACE_KIND_ICONS } from '../../../config/account';
import { toDestination } from '../../../helpers/planning/savedPlaces';
import { useRequireSignIn } from '../../../hooks/account/useRequireSignIn';
import { useSavedPlaces } from '../../../hooks/account/useSavedPlaces';
import { useAppDispatch } from '../../../hooks/useStore';
import type { ScreenProps } from '../../../navigation/types';
import type { PlaceKind, SavedPlace } from '../../../services/api.generated';
import { destinationChosen } from '../../../store/planning/planSlice';
import { icons } from '../../../theme';

export function SavedPlacesScreen({ navigation }: ScreenProps<'SavedPlaces'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const requireSignIn = useRequireSignIn();
  const { places, home, work, isLoading, isEmpty, error, refetch } =
    useSavedPlaces();
  const hasPlaces = places.length > 0;

  const addPlace = (kind: PlaceKind) =>
    requireSignIn('place', () =>
      navigation.navigate('Search', { purpose: 'savedPlace', kind })
    );

  function planDrive(place: SavedPlace) {
    dispatch(destinationChosen(toDestination(place)));
    navigation.navigate('RoutePreview');
  }

  const renderAddRow = (kind: PlaceKind) => (
    <ListRow
      title={t(`places.add.${kind}`)}
      titleColor="primaryText"
      leading={<IconBadge icon={PLACE_KIND_ICONS[kind]} />}
      hasChevron
      onPress={() => addPlace(kind)}
    />
  );

  return (
    <Page
      title={t('places.title')}
      footer={
        hasPlaces && (
          <Button
            icon={icons.plus}
            label={t('places.add.custom')}
            onPress={() => addPlace('custom')}
          />
        )
      }
    >
      <ErrorLine error={error} onRetry={refetch} />
      {isLoading && <ListSkeleton />}
      {isEmpty && (
        <>
          <EmptyState
            icon={icons.home}
            title={t('places.emptyTitle')}
            text={t('places.emptyText')}
            action={{
              icon: icons.plus,
              label: t('places.add.home'),
              onPress: () => addPlace('home'),
            }}
          />
          <ListSection>
            {renderAddRow('work')}
            {renderAddRow('custom')}
          </ListSection>
        </>
      )}
      {hasPlaces && (
        <ListSection footnote={t('places.hint')}>
          {places.map(place => (
            <SavedPlaceRow
              key={place.id}
              place={place}
              onPress={() => planDrive(place)}
            />
          ))}
          {!home && renderAddRow('home')}
          {!work && renderAddRow('work')}
        </ListSection>
      )}
    </Page>
  );
}
