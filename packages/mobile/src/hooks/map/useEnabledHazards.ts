// The mapped hazards that the driver's settings and the country allow.

import { useMemo } from 'react';
import type { MappedHazard } from '../../services/api.generated';
import { selectIsAlertEnabled } from '../../store/alerts/selectors';
import { useAppSelector } from '../useStore';

export function useEnabledHazards(
  hazards: MappedHazard[] | undefined
): MappedHazard[] | undefined {
  const isAlertEnabled = useAppSelector(selectIsAlertEnabled);
  return useMemo(
    () => hazards?.filter(({ kind }) => isAlertEnabled(kind)),
    [hazards, isAlertEnabled]
  );
}
