// Sends an alert to moderation after a confirmation.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../../context/ThemeContext';
import { useRequireSignIn } from '../../../hooks/account/useRequireSignIn';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useFlagReportMutation } from '../../../services/api.generated';
import { icons, iconSizes, sizes, spacing } from '../../../theme';
import { AppText } from '../../base/AppText';
import { Icon } from '../../base/Icon';
import { Touchable } from '../../controls/Touchable';
import { DestructiveDialog } from '../../feedback/DestructiveDialog';

interface FlagControlProps {
  reportId: string;
  hasFlagged: boolean;
}

export function FlagControl({ reportId, hasFlagged }: FlagControlProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const requireSignIn = useRequireSignIn();
  const [isConfirming, setIsConfirming] = useState(false);
  const [flagReport, flag] = useFlagReportMutation();
  useAnnouncement(flag.isSuccess ? t('reports.detail.flagged') : null);

  if (hasFlagged || flag.isSuccess) {
    return (
      <View style={styles.row}>
        <Icon path={icons.check} size={iconSizes.sm} color={colors.success} />
        <AppText variant="label" color="secondaryText" style={styles.label}>
          {t('reports.detail.flagged')}
        </AppText>
      </View>
    );
  }
  return (
    <>
      <Touchable
        onPress={() => requireSignIn('flag', () => setIsConfirming(true))}
        style={styles.row}
      >
        <Icon
          path={icons.flag}
          size={iconSizes.sm}
          color={colors.secondaryText}
        />
        <AppText variant="label" color="secondaryText" style={styles.label}>
          {t('reports.detail.flag')}
        </AppText>
      </Touchable>
      {isConfirming && (
        <DestructiveDialog
          title={t('reports.detail.flagTitle')}
          text={t('reports.detail.flagText')}
          confirmLabel={t('reports.detail.flagConfirm')}
          onConfirm={() => flagReport({ reportId }).unwrap()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  label: { flexShrink: 1 },
});
