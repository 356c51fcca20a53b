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
import { useAddSavedPlace } from '../../../hooks/account/useAddSavedPlace';
import { useSavedPlaces } from '../../../hooks/account/useSavedPlaces';
import { useOpenPreview } from '../../../hooks/planning/useOpenPreview';
import type { PlaceKind } from '../../../services/api.generated';
import { icons } from '../../../theme';

export function SavedPlacesScreen() {
  const { t } = useTranslation();
  const addPlace = useAddSavedPlace();
  const openPreview = useOpenPreview();
  const { places, home, work, isLoading, isEmpty, error, refetch } =
    useSavedPlaces();
  const hasPlaces = places.length > 0;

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
              onPress={() => openPreview(toDestination(place))}
            />
          ))}
          {!home && renderAddRow('home')}
          {!work && renderAddRow('work')}
        </ListSection>
      )}
    </Page>
  );
}
