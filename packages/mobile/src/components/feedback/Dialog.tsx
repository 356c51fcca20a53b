// An in-app dialog that asks for confirmation, optionally around a field.

import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Modal,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { radii, shadows, sizes, spacing } from '../../theme';
import { AppText } from '../base/AppText';
import { Button } from '../controls/Button';

interface DialogProps {
  title: string;
  text?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  onConfirm(): void;
  onCancel(): void;
}

/** The dialog is visible while it is mounted. */
export function Dialog({
  title,
  text,
  confirmLabel,
  cancelLabel,
  isDestructive,
  isLoading,
  onConfirm,
  onCancel,
  children,
}: PropsWithChildren<DialogProps>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Modal
      transparent
      statusBarTranslucent
      animationType="fade"
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onCancel}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { backgroundColor: colors.scrim }]}
      >
        <ScrollView
          contentContainerStyle={styles.centered}
          keyboardShouldPersistTaps="handled"
        >
          <View style={[styles.card, { backgroundColor: colors.card }]}>
            <AppText role="heading" variant="figure">
              {title}
            </AppText>
            {text ? <AppText color="secondaryText">{text}</AppText> : null}
            {children}
            <View style={styles.buttons}>
              <Button
                label={confirmLabel}
                variant={isDestructive ? 'destructive' : 'primary'}
                isLoading={isLoading}
                onPress={onConfirm}
              />
              <Button
                label={cancelLabel ?? t('common.cancel')}
                variant="secondary"
                onPress={onCancel}
              />
            </View>
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1 },
  centered: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
  },
  card: {
    ...shadows.floating,
    width: '100%',
    maxWidth: sizes.dialogWidth,
    gap: spacing.md,
    padding: spacing.xl,
    borderRadius: radii.sheet,
  },
  buttons: { gap: spacing.sm, marginTop: spacing.sm },
});
