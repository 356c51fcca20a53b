// Chooses a pass's region. A long list collapses to the chosen region.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePassCatalog } from '../../hooks/account/usePassCatalog';
import type { PassType } from '../../services/api.generated';
import { RadioRow } from '../controls/RadioRow';
import { ErrorLine } from '../feedback/ErrorLine';
import { Notice } from '../feedback/Notice';
import { ListRow } from '../lists/ListRow';
import { ListSection } from '../lists/ListSection';
import { ListSkeleton } from '../lists/ListSkeleton';

const MAX_UNCOLLAPSED_COUNT = 3;

interface PassRegionFieldProps {
  options: PassType[];
  value: string | null;
  onChange(region: string): void;
}

export function PassRegionField({
  options,
  value,
  onChange,
}: PassRegionFieldProps) {
  const { t } = useTranslation();
  const { isLoading, error, refetch } = usePassCatalog();
  const [isExpanded, setIsExpanded] = useState(false);
  const selectedOption = options.find(option => option.region === value);

  if (isLoading) return <ListSkeleton rowCount={1} />;
  if (options.length === 0) {
    return error ? (
      <ErrorLine error={error} onRetry={refetch} />
    ) : (
      <Notice text={t('passes.editor.noRegions')} />
    );
  }
  return (
    <ListSection title={t('passes.editor.region')}>
      {selectedOption &&
      !isExpanded &&
      options.length > MAX_UNCOLLAPSED_COUNT ? (
        <ListRow
          title={selectedOption.regionName}
          value={t('passes.editor.changeRegion')}
          hasChevron
          onPress={() => setIsExpanded(true)}
        />
      ) : (
        options.map(({ region, regionName }) => (
          <RadioRow
            key={region}
            title={regionName}
            isSelected={region === value}
            onPress={() => {
              onChange(region);
              setIsExpanded(false);
            }}
          />
        ))
      )}
    </ListSection>
  );
}
