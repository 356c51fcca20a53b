// The formatter for the current language, units and clock setting.

import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../context/AdaptersContext';
import { createFormatter, type Formatter } from '../helpers/formatter';
import { useAppSelector } from './useStore';

export function useFormatter(): Formatter {
  const { system } = useAdapters();
  const locale = useTranslation().i18n.language;
  const units = useAppSelector(state => state.preferences.units);
  return useMemo(() => {
    const { uses24HourClock } = system.getLocale();
    return createFormatter({ locale, units, uses24HourClock });
  }, [locale, units, system]);
}
