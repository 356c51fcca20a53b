// The actions under the route options: the time and Go, or for a planned time,
// Go now and the reminder.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSharingConsent } from '../../hooks/account/useSharingConsent';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import {
  selectItinerary,
  selectPlannedTime,
} from '../../store/planning/planSlice';
import {
  selectCanStartDrive,
  startPlannedDrive,
} from '../../store/planning/startPlannedDrive';
import { icons, spacing } from '../../theme';
import { Button } from '../controls/Button';
import { ReminderButton } from './ReminderButton';

export function PreviewFooter() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { runAfterConsent, consentCard } = useSharingConsent();
  const { origin } = useAppSelector(selectItinerary);
  const plannedTime = useAppSelector(selectPlannedTime);
  const canStartDrive = useAppSelector(selectCanStartDrive);
  const departure = useAsyncAction(() => dispatch(startPlannedDrive()));

  const goProps = {
    icon: icons.navigation,
    disabled: !canStartDrive,
    isLoading: departure.isRunning,
    onPress: () => runAfterConsent(departure.run),
  };
  return (
    <View style={styles.footer}>
      {plannedTime ? (
        <>
          <Button
            {...goProps}
            label={t('preview.goNow')}
            variant="secondary"
            style={styles.secondary}
          />
          <ReminderButton style={styles.primary} />
        </>
      ) : (
        <>
          <Button
            label={t('preview.leaveLater')}
            icon={icons.clockOutline}
            variant="secondary"
            onPress={() => navigation.navigate('DepartureTime')}
            style={styles.secondary}
          />
          <Button
            {...goProps}
            label={t(origin ? 'preview.goFromHere' : 'preview.go')}
            style={styles.primary}
          />
        </>
      )}
      {consentCard}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', gap: spacing.sm },
  secondary: { flexShrink: 1 },
  primary: { flexGrow: 1, flexShrink: 1 },
});
