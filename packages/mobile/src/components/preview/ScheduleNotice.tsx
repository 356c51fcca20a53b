// The planned departure and arrival of the selected route.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  formatDayAndTime,
  formatSchedule,
  getSchedule,
} from '../../helpers/planning/plannedTime';
import { MINUTE_MS } from '../../helpers/units';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useFormatter } from '../../hooks/useFormatter';
import { useAppSelector } from '../../hooks/useStore';
import {
  selectCurrentRoute,
  selectPlannedTime,
} from '../../store/planning/planSlice';
import { icons } from '../../theme';
import { Notice } from '../feedback/Notice';

export function ScheduleNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const nowMs = useCurrentTime();
  const plannedTime = useAppSelector(selectPlannedTime);
  const route = useAppSelector(selectCurrentRoute);
  if (!plannedTime) return null;

  const { kind, timeMs } = plannedTime;
  const props = {
    icon: icons.clock,
    action: {
      label: t('preview.changeTime'),
      onPress: () => navigation.navigate('DepartureTime'),
    },
  };
  if (!route) {
    const time = formatDayAndTime(timeMs, nowMs, formatter);
    return (
      <Notice {...props} text={t(`preview.plannedTime.${kind}`, { time })} />
    );
  }

  const { departAtMs, arriveAtMs } = getSchedule(route);
  if (kind === 'arriveBy' && arriveAtMs >= timeMs + MINUTE_MS) {
    const time = formatter.formatTime(arriveAtMs);
    return (
      <Notice
        {...props}
        tone="warning"
        text={t('preview.lateArrival', { time })}
      />
    );
  }
  return (
    <Notice
      {...props}
      text={formatSchedule({ departAtMs, arriveAtMs }, nowMs, formatter)}
    />
  );
}
