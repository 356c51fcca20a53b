// The pass editor's values, and the request body that they make.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { computeDefaultExpiry } from '../../helpers/passes/passExpiry';
import { parsePassType } from '../../helpers/passes/passTypes';
import { truncateLabel } from '../../helpers/truncateLabel';
import type { Pass, PassInput, PassKind } from '../../services/api.generated';
import { usePassCatalog, usePassTypeName } from './usePassCatalog';
import { useToday } from './useToday';

interface PassDraft {
  kind: PassKind;
  region: string | null;
  label: string;
  validUntil: string | null;
}

export function usePassDraft(pass: Pass | undefined, preselectedType = '') {
  const { t } = useTranslation();
  const today = useToday();
  const { passTypes } = usePassCatalog();
  const getPassTypeName = usePassTypeName();
  const [initialDraft] = useState<PassDraft>(
    pass ?? {
      kind: 'hov',
      region: null,
      label: '',
      validUntil: computeDefaultExpiry(today),
      ...parsePassType(preselectedType),
    }
  );
  const [draft, setDraft] = useState(initialDraft);

  const { kind, label, validUntil } = draft;
  const regionOptions = passTypes.filter(passType => passType.kind === kind);
  const onlyOption = regionOptions.length === 1 ? regionOptions[0] : undefined;
  const region = draft.region ?? onlyOption?.region ?? null;
  const defaultLabel = truncateLabel(
    region
      ? getPassTypeName(`${kind}:${region}`)
      : t(`passes.kinds.${kind}.name`)
  );
  const passInput: PassInput | null = region
    ? { kind, region, validUntil, label: label.trim() || defaultLabel }
    : null;

  return {
    draft: { ...draft, region },
    changeDraft: (changes: Partial<PassDraft>) =>
      setDraft(current => ({ ...current, ...changes })),
    hasChanges: !shallowEqual(draft, initialDraft),
    regionOptions,
    /** Names the pass when the user types no label. */
    defaultLabel,
    /** Null until a region is chosen. */
    passInput,
  };
}
