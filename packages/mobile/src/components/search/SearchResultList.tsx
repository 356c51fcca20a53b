// The places that match a query, with the loading, empty and error states.

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePlaceSearch } from '../../hooks/planning/usePlaceSearch';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { SearchResult } from '../../services/api.generated';
import { icons } from '../../theme';
import { EmptyState } from '../feedback/EmptyState';
import { ErrorLine } from '../feedback/ErrorLine';
import { ListSection } from '../lists/ListSection';
import { ListSkeleton } from '../lists/ListSkeleton';
import { getPlaceKey, PlaceRow } from './PlaceRow';
import { SavePlaceButton } from './SavePlaceButton';

const SKELETON_ROW_COUNT = 5;

interface SearchResultListProps {
  query: string;
  /** Separates the results from a section above them. */
  hasHeading: boolean;
  canSave: boolean;
  onChoose(place: SearchResult): void;
}

export function SearchResultList({
  query,
  hasHeading,
  canSave,
  onChoose,
}: SearchResultListProps) {
  const { t } = useTranslation();
  const { results, isSearching, error, retry } = usePlaceSearch(query);
  useAnnouncement(
    results && !isSearching && !error
      ? t('search.resultCount', { count: results.length })
      : null
  );

  return (
    <>
      <ErrorLine error={error} onRetry={retry} />
      {!results && !error && <ListSkeleton rowCount={SKELETON_ROW_COUNT} />}
      {results?.length === 0 && !error && (
        <EmptyState
          icon={icons.mapSearch}
          title={t('search.emptyTitle')}
          text={t('search.emptyText')}
        />
      )}
      <View
        role="group"
        aria-label={t('search.results')}
        aria-busy={isSearching}
      >
        <ListSection
          title={
            hasHeading && results?.length ? t('search.results') : undefined
          }
          variant="plain"
        >
          {results?.map(place => (
            <PlaceRow
              key={getPlaceKey(place)}
              place={place}
              action={canSave && <SavePlaceButton place={place} />}
              onPress={() => onChoose(place)}
            />
          ))}
        </ListSection>
      </View>
    </>
  );
}
