// Every country, named in the current language.

import { useTranslation } from 'react-i18next';
import { useListCountriesQuery } from '../../services/api.generated';

export function useCountries() {
  const { i18n } = useTranslation();
  const { data, error, isLoading, refetch } = useListCountriesQuery({
    language: i18n.resolvedLanguage,
  });
  const countries = data?.countries ?? [];
  const getCountryName = (code: string): string =>
    countries.find(country => country.code === code)?.name ?? code;
  return { countries, getCountryName, error, isLoading, refetch };
}
