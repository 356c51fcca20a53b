// How far above the limit the speed warning starts.

import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../../components/controls/SegmentedControl';
import { Stepper } from '../../../components/controls/Stepper';
import { Page } from '../../../components/layout/Page';
import { ListSection } from '../../../components/lists/ListSection';
import { SpeedThresholdExamples } from '../../../components/settings/SpeedThresholdExamples';
import { MAX_SPEED_OFFSET_PCT } from '../../../config/account';
import { describeSpeedOffset } from '../../../helpers/describeSpeedOffset';
import { usePreferences } from '../../../hooks/settings/usePreferences';

const PRESET_OFFSETS_PCT = [0, 5, 10, 15, 20];

export function SpeedWarningSettingsScreen() {
  const { t } = useTranslation();
  const [{ speedOffsetPct }, changePreferences] = usePreferences();
  const changeOffset = (percent: number) =>
    changePreferences({ speedOffsetPct: percent });
  return (
    <Page
      title={t('settings.speedWarning.title')}
      subtitle={t('settings.speedWarning.subtitle')}
    >
      <ListSection>
        <Stepper
          value={speedOffsetPct}
          minimum={0}
          maximum={MAX_SPEED_OFFSET_PCT}
          valueText={describeSpeedOffset(speedOffsetPct)}
          onChange={changeOffset}
        />
      </ListSection>
      <SegmentedControl
        options={PRESET_OFFSETS_PCT.map(percent => ({
          value: String(percent),
          label: `${percent}%`,
        }))}
        value={String(speedOffsetPct)}
        onChange={value => changeOffset(Number(value))}
      />
      <ListSection
        title={t('settings.speedWarning.examples')}
        footnote={t('settings.speedWarning.note')}
      >
        <SpeedThresholdExamples offsetPct={speedOffsetPct} />
      </ListSection>
    </Page>
  );
}
