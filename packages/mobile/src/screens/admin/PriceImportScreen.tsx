// A moderator uploads fuel prices, parking prices or toll tariffs as CSV files.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FilePicker } from '../../components/admin/FilePicker';
import { Button } from '../../components/controls/Button';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { ErrorLine } from '../../components/feedback/ErrorLine';
import { Page } from '../../components/layout/Page';
import { ImportLayoutGuide } from '../../components/pois/prices/ImportLayoutGuide';
import {
  ImportProblems,
  ImportSummary,
} from '../../components/pois/prices/ImportResult';
import type { PriceImportKind } from '../../config/pois';
import type { PickedFile } from '../../platform/types';
import {
  useImportPricesMutation,
  type BodyImportPrices,
} from '../../services/api.generated';
import { isApiError } from '../../services/apiError';
import { createUploadBody } from '../../services/uploadBody';
import { icons } from '../../theme';

const KIND_OPTIONS = [
  { value: 'fuel', icon: icons.gasStation },
  { value: 'parking', icon: icons.parking },
  { value: 'tolls', icon: icons.boomGate },
] as const;

export function PriceImportScreen() {
  const { t } = useTranslation();
  const [kind, setKind] = useState<PriceImportKind>('fuel');
  const [files, setFiles] = useState<PickedFile[]>([]);
  const [importPrices, { data: summary, error, isLoading, reset }] =
    useImportPricesMutation();

  function clearResult() {
    if (!isLoading) reset();
  }

  async function uploadFiles() {
    const result = await importPrices({
      kind,
      bodyImportPrices: createUploadBody<BodyImportPrices>({}, files),
    });
    if (!result.error) setFiles([]);
  }

  return (
    <Page
      title={t('pois.import.title')}
      subtitle={t('pois.import.subtitle')}
      footer={
        <>
          <ErrorLine error={error} />
          <Button
            label={t('pois.import.submit')}
            icon={icons.cloudUpload}
            disabled={files.length === 0}
            isLoading={isLoading}
            onPress={() => void uploadFiles()}
          />
        </>
      }
    >
      <SegmentedControl
        options={KIND_OPTIONS.map(option => ({
          ...option,
          label: t(`pois.kinds.${option.value}`),
        }))}
        value={kind}
        onChange={value => {
          setKind(value);
          clearResult();
        }}
      />
      {summary && <ImportSummary summary={summary} />}
      {isApiError(error) && error.details.length > 0 && (
        <ImportProblems details={error.details} />
      )}
      <FilePicker
        kind="csv"
        hint={t('pois.import.filesHint')}
        files={files}
        onChange={value => {
          setFiles(value);
          clearResult();
        }}
      />
      <ImportLayoutGuide kind={kind} />
    </Page>
  );
}
