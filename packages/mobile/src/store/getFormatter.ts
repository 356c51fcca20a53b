// The formatter for text that thunks and listeners compose.

import { lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { createFormatter, type Formatter } from '../helpers/formatter';
import { i18n } from '../locales/i18n';
import type { AppThunk } from './types';

// Creating Intl formats is too slow to repeat on each GPS fix.
const createFormatterOnChange = lruMemoize(createFormatter, shallowEqual);

export const getFormatter =
  (): AppThunk<Formatter> =>
  (_, getState, { adapters }) =>
    createFormatterOnChange({
      locale: i18n.language,
      units: getState().preferences.units,
      uses24HourClock: adapters.system.getLocale().uses24HourClock,
    });
