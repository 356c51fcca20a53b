// The country whose alert rules apply in addition to those of the position.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RadioRow } from '../../../components/controls/RadioRow';
import { TextField } from '../../../components/controls/TextField';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { ErrorLine } from '../../../components/feedback/ErrorLine';
import { Page } from '../../../components/layout/Page';
import { ListSection } from '../../../components/lists/ListSection';
import { ListSkeleton } from '../../../components/lists/ListSkeleton';
import { matchesQuery } from '../../../helpers/planning/placeMatching';
import { useCountries } from '../../../hooks/settings/useCountries';
import { usePreferences } from '../../../hooks/settings/usePreferences';
import type { ScreenProps } from '../../../navigation/types';
import { icons } from '../../../theme';

const MAX_MATCH_COUNT = 30;

export function CountrySettingsScreen({
  navigation,
}: ScreenProps<'CountrySettings'>) {
  const { t } = useTranslation();
  const [{ country }, changePreferences] = usePreferences();
  const { countries, getCountryName, error, isLoading, refetch } =
    useCountries();
  const [query, setQuery] = useState('');
  const matches = countries.filter(({ name }) => matchesQuery(name, query));

  const renderChoice = (
    code: string | null,
    title: string,
    detail?: string
  ) => (
    <RadioRow
      key={code}
      title={title}
      detail={detail}
      isSelected={code === country}
      onPress={() => {
        changePreferences({ country: code });
        navigation.goBack();
      }}
    />
  );

  return (
    <Page
      title={t('settings.country.title')}
      subtitle={t('settings.country.subtitle')}
    >
      <TextField
        label={t('settings.country.search')}
        placeholder={t('settings.country.placeholder')}
        autoCorrect={false}
        inputMode="search"
        value={query}
        onChangeText={setQuery}
      />
      {query === '' && (
        <ListSection>
          {renderChoice(
            null,
            t('settings.automatic'),
            t('settings.country.automaticDetail')
          )}
          {country !== null && renderChoice(country, getCountryName(country))}
        </ListSection>
      )}
      <ErrorLine error={error} onRetry={refetch} />
      {isLoading && <ListSkeleton />}
      {matches.length > 0 && (
        <ListSection
          footnote={
            matches.length > MAX_MATCH_COUNT
              ? t('settings.country.more')
              : undefined
          }
        >
          {matches
            .slice(0, MAX_MATCH_COUNT)
            .map(({ code, name }) => renderChoice(code, name))}
        </ListSection>
      )}
      {countries.length > 0 && matches.length === 0 && (
        <EmptyState
          icon={icons.earth}
          title={t('settings.country.emptyTitle')}
          text={t('settings.country.emptyText')}
        />
      )}
    </Page>
  );
}
