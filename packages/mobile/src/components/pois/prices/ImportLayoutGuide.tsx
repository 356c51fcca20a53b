// The columns that a price file needs, each with an example.

import { useTranslation } from 'react-i18next';
import type { PriceImportKind } from '../../../config/pois';
import { ListRow } from '../../lists/ListRow';
import { ListSection } from '../../lists/ListSection';

const COLUMNS = {
  fuel: ['lat', 'lng', 'fuel_type', 'price', 'updated_at'],
  parking: ['lat', 'lng', 'price_per_hour'],
  tolls: ['facility', 'basis', 'amount'],
} as const;

export function ImportLayoutGuide({ kind }: { kind: PriceImportKind }) {
  const { t } = useTranslation();
  return (
    <ListSection
      title={t('pois.import.columnsTitle')}
      footnote={t(`pois.import.notes.${kind}`)}
    >
      {COLUMNS[kind].map(column => (
        <ListRow
          key={column}
          title={column}
          detail={t(`pois.import.columns.${column}`)}
        />
      ))}
    </ListSection>
  );
}
