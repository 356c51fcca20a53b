// The actions under the route options: the time and Go, or for a planned time,
// Go now and the reminder.

import {
  BottomSheetFooter,
  type BottomSheetFooterProps,
} from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../context/ThemeContext';
import { useToastArea } from '../../context/ToastAreaContext';
import { useSharingConsent } from '../../hooks/account/useSharingConsent';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import {
  selectItinerary,
  selectPlannedTime,
} from '../../store/planning/planSlice';
import {
  selectCanStartDrive,
  startPlannedDrive,
} from '../../store/planning/startPlannedDrive';
import { icons, sizes, spacing } from '../../theme';
import { Button } from '../controls/Button';
import { ReminderButton } from './ReminderButton';

export function PreviewFooter(props: BottomSheetFooterProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { runAfterConsent, consentCard } = useSharingConsent();
  const { origin } = useAppSelector(selectItinerary);
  const plannedTime = useAppSelector(selectPlannedTime);
  const canStartDrive = useAppSelector(selectCanStartDrive);
  const [isStarting, setIsStarting] = useState(false);
  const paddingBottom = insets.bottom + spacing.md;
  useToastArea({ bottom: paddingBottom + sizes.button + spacing.md });

  async function startDrive() {
    setIsStarting(true);
    await dispatch(startPlannedDrive());
    setIsStarting(false);
  }

  const goProps = {
    icon: icons.navigation,
    disabled: !canStartDrive,
    isLoading: isStarting,
    onPress: () => runAfterConsent(startDrive),
  };
  return (
    <BottomSheetFooter {...props}>
      <View
        style={[
          styles.footer,
          {
            backgroundColor: colors.background,
            paddingBottom,
          },
        ]}
      >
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
      </View>
      {consentCard}
    </BottomSheetFooter>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
  secondary: { flexShrink: 1 },
  primary: { flexGrow: 1, flexShrink: 1 },
});
