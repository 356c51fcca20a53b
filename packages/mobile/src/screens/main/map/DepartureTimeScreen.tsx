// Chooses when the trip starts or ends, and shows the planned ETA.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button';
import { SegmentedControl } from '../../../components/controls/SegmentedControl';
import { Notice } from '../../../components/feedback/Notice';
import { ModalSheet } from '../../../components/layout/ModalSheet';
import { SheetHeader } from '../../../components/layout/SheetHeader';
import { ForecastPanel } from '../../../components/preview/time/ForecastPanel';
import { useAdapters } from '../../../context/AdaptersContext';
import {
  suggestTimeAfter,
  validatePlannedTime,
  type PlannedTime,
} from '../../../helpers/planning/plannedTime';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import type { ScreenProps } from '../../../navigation/types';
import {
  plannedTimeChosen,
  selectItinerary,
  selectPlannedTime,
} from '../../../store/planning/planSlice';

const TIMINGS = ['now', 'departAt', 'arriveBy'] as const;

export function DepartureTimeScreen({
  navigation,
}: ScreenProps<'DepartureTime'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { DatePicker } = useAdapters();
  const nowMs = useCurrentTime();
  const { destination } = useAppSelector(selectItinerary);
  const plannedTime = useAppSelector(selectPlannedTime);
  const [draft, setDraft] = useState<PlannedTime>(
    plannedTime ?? { kind: 'departAt', timeMs: suggestTimeAfter(nowMs) }
  );
  const errorCode = validatePlannedTime(draft.timeMs, nowMs);
  const changeTime = (timeMs: number) => setDraft({ ...draft, timeMs });

  function applyTime(chosen: PlannedTime | null) {
    dispatch(plannedTimeChosen(chosen));
    navigation.goBack();
  }

  return (
    <ModalSheet
      label={t('preview.timeTitle')}
      footer={
        <Button
          label={t('preview.setTime')}
          disabled={errorCode !== null}
          onPress={() => applyTime(draft)}
        />
      }
    >
      <SheetHeader
        title={t('preview.timeTitle')}
        subtitle={t('preview.timeSubtitle', { name: destination?.name })}
        onClose={navigation.goBack}
      />
      <SegmentedControl
        options={TIMINGS.map(value => ({
          value,
          label: t(`preview.timing.${value}`),
        }))}
        value={draft.kind}
        onChange={kind =>
          kind === 'now' ? applyTime(null) : setDraft({ ...draft, kind })
        }
      />
      {/* Without date limits, so that an invalid time gets its explanation. */}
      <DatePicker
        mode="datetime"
        value={new Date(draft.timeMs)}
        accessibilityLabel={t(`preview.timeField.${draft.kind}`)}
        onChange={date => changeTime(date.getTime())}
      />
      {errorCode ? (
        <Notice tone="error" text={t(`errors.${errorCode}`)} />
      ) : (
        <ForecastPanel plannedTime={draft} onChangeTime={changeTime} />
      )}
    </ModalSheet>
  );
}
