// Search: chooses a destination, an origin, a stop or a place to save.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Keyboard,
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
} from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Chip } from '../../../components/controls/Chip';
import { ChipRow } from '../../../components/controls/ChipRow';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { CurrentLocationRow } from '../../../components/search/CurrentLocationRow';
import {
  CATEGORY_ICONS,
  SEARCH_CATEGORIES,
} from '../../../components/search/placeCategories';
import {
  RecentPlaceSection,
  SavedPlaceSection,
} from '../../../components/search/PlaceSections';
import { SearchField } from '../../../components/search/SearchField';
import { SearchResultList } from '../../../components/search/SearchResultList';
import { useTheme } from '../../../context/ThemeContext';
import { useChoosePlace } from '../../../hooks/planning/useChoosePlace';
import { useMatchingSavedPlaces } from '../../../hooks/planning/useMatchingSavedPlaces';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import type { ScreenProps } from '../../../navigation/types';
import type { SearchResult } from '../../../services/api.generated';
import {
  recentPlaceAdded,
  selectRecentPlaces,
} from '../../../store/planning/recentPlacesSlice';
import { icons, spacing } from '../../../theme';

export function SearchScreen({ route: { params } }: ScreenProps<'Search'>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const { choosePlace, isChoosing } = useChoosePlace(params);
  const [text, setText] = useState('');
  const [categoryQuery, setCategoryQuery] = useState('');
  const query = text.trim() || categoryQuery;

  const isSavingPlace = params.purpose === 'savedPlace';
  const recentPlaces = useAppSelector(selectRecentPlaces);
  const matchingPlaces = useMatchingSavedPlaces(query);
  const savedPlaces = isSavingPlace ? [] : matchingPlaces;

  function changeText(changedText: string) {
    setText(changedText);
    setCategoryQuery('');
  }

  function submitPlace(place: SearchResult) {
    Keyboard.dismiss();
    void choosePlace(place);
  }

  function chooseResult(place: SearchResult) {
    if (!isSavingPlace) dispatch(recentPlaceAdded(place));
    submitPlace(place);
  }

  return (
    <SafeAreaView style={[styles.fill, { backgroundColor: colors.background }]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <SearchField
          text={text}
          placeholder={t(
            `search.placeholders.${isSavingPlace ? params.kind : params.purpose}`
          )}
          isBusy={isChoosing}
          onChangeText={changeText}
        />
        <ScrollView
          keyboardShouldPersistTaps="handled"
          onScrollBeginDrag={Keyboard.dismiss}
          contentContainerStyle={styles.content}
        >
          {text.trim() === '' && !isSavingPlace && (
            <ChipRow>
              {SEARCH_CATEGORIES.map(option => {
                const isSelected = option.query === categoryQuery;
                return (
                  <Chip
                    key={option.category}
                    icon={CATEGORY_ICONS[option.category]}
                    label={t(`search.categories.${option.category}`)}
                    isSelected={isSelected}
                    onPress={() =>
                      setCategoryQuery(isSelected ? '' : option.query)
                    }
                  />
                );
              })}
            </ChipRow>
          )}
          {params.purpose === 'origin' && !query && <CurrentLocationRow />}
          <SavedPlaceSection places={savedPlaces} onChoose={submitPlace} />
          {query ? (
            <SearchResultList
              query={query}
              hasHeading={savedPlaces.length > 0}
              canSave={!isSavingPlace}
              onChoose={chooseResult}
            />
          ) : (
            <RecentPlaceSection places={recentPlaces} onChoose={chooseResult} />
          )}
          {!query && savedPlaces.length + recentPlaces.length === 0 && (
            <EmptyState
              icon={icons.magnify}
              title={t('search.startTitle')}
              text={t('search.startText')}
            />
          )}
        </ScrollView>
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xl,
  },
});
