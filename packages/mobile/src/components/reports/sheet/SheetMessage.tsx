// Fills the Report Sheet with the reason that reporting is unavailable.

import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useToastArea } from '../../../context/ToastAreaContext';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { sizes, spacing } from '../../../theme';
import { reportSizes } from '../../../theme/reports';
import { AppText } from '../../base/AppText';
import { IconBadge } from '../../base/IconBadge';
import { Button } from '../../controls/Button';

interface SheetMessageProps {
  icon: string;
  title: string;
  text: string;
  action?: { label: string; icon?: string; onPress(): void };
  onClose(): void;
}

export function SheetMessage({
  icon,
  title,
  text,
  action,
  onClose,
  children,
}: PropsWithChildren<SheetMessageProps>) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [buttonsHeight, setButtonsHeight] = useState(0);
  useToastArea({
    bottom: insets.bottom + spacing.lg + buttonsHeight + spacing.md,
  });
  useAnnouncement(title);
  return (
    <>
      <View style={styles.message}>
        <IconBadge icon={icon} size={reportSizes.statusBadge} />
        <AppText role="heading" variant="sheetTitle" centered>
          {title}
        </AppText>
        <AppText color="secondaryText" centered>
          {text}
        </AppText>
      </View>
      {children}
      <View
        onLayout={({ nativeEvent }) =>
          setButtonsHeight(nativeEvent.layout.height)
        }
        style={styles.buttons}
      >
        {action && <Button {...action} style={styles.button} />}
        <Button
          label={t('common.close')}
          variant="secondary"
          onPress={onClose}
          style={styles.button}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  message: { alignItems: 'center', gap: spacing.md, padding: spacing.sm },
  buttons: { gap: spacing.sm },
  button: { minHeight: sizes.driveTouchTarget },
});
