// Replaces the app after a rendering error. Unreadable stored data would cause
// the same error at every start, so the driver can also clear it.

import { useState } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '../components/controls/Button';
import { Dialog } from '../components/feedback/Dialog';
import { EmptyState } from '../components/feedback/EmptyState';
import { useTheme } from '../context/ThemeContext';
import { useAppDispatch } from '../hooks/useStore';
import { storedDataCleared } from '../store/appEvents';
import { icons, palette, spacing } from '../theme';

export function RecoveryScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);

  function clearStoredData(): void {
    dispatch(storedDataCleared());
    resetErrorBoundary();
  }

  return (
    <SafeAreaView
      style={[styles.screen, { backgroundColor: colors.background }]}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          icon={icons.trafficCone}
          color={palette.orange}
          title={t('recovery.title')}
          text={t('recovery.text')}
          action={{ label: t('common.retry'), onPress: resetErrorBoundary }}
        />
        <Button
          label={t('recovery.reset')}
          variant="link"
          onPress={() => setIsConfirming(true)}
        />
      </ScrollView>
      {isConfirming && (
        <Dialog
          title={t('recovery.confirmTitle')}
          text={t('recovery.confirmText')}
          confirmLabel={t('recovery.confirm')}
          isDestructive
          onConfirm={clearStoredData}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center', padding: spacing.lg },
});
