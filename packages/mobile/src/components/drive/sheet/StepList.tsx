// The maneuvers still ahead, each with its distance from the one before.

import { useTranslation } from 'react-i18next';
import { useTheme } from '../../../context/ThemeContext';
import { isArrivalStep } from '../../../guidance/course';
import { useFormatter } from '../../../hooks/useFormatter';
import { useAppSelector } from '../../../hooks/useStore';
import { selectActiveRoute } from '../../../store/driving/driveSlice';
import {
  selectCourse,
  selectManeuverDistanceM,
  selectManeuverIndex,
} from '../../../store/driving/selectors';
import { driveSizes } from '../../../theme/drive';
import { getManeuverShape } from '../../../theme/maneuverShapes';
import { ListRow } from '../../lists/ListRow';
import { ListSection } from '../../lists/ListSection';
import { ArrowIcon } from '../maneuver/ArrowIcon';

export function StepList() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDistance } = useFormatter();
  const drivingSide = useAppSelector(
    state => selectActiveRoute(state)?.drivingSide
  );
  const maneuvers = useAppSelector(state => selectCourse(state)?.maneuvers);
  const nextIndex = useAppSelector(selectManeuverIndex);
  if (!maneuvers || !drivingSide) return null;

  return (
    <ListSection title={t('drive.trip.steps')} variant="plain">
      {maneuvers.slice(nextIndex).map((step, index, steps) => {
        const previous = steps[index - 1];
        return (
          <ListRow
            key={nextIndex + index}
            title={(isArrivalStep(step) && step.spokenText) || step.instruction}
            detail={
              previous ? (
                formatDistance(step.startM - previous.startM)
              ) : (
                <NextManeuverDistance />
              )
            }
            leading={
              <ArrowIcon
                shape={getManeuverShape(step, drivingSide)}
                size={driveSizes.stepIcon}
                color={previous ? colors.text : colors.primaryText}
                inactiveColor={colors.strongBorder}
              />
            }
          />
        );
      })}
    </ListSection>
  );
}

function NextManeuverDistance() {
  const { formatDistance } = useFormatter();
  return useAppSelector(state =>
    formatDistance(selectManeuverDistanceM(state))
  );
}
