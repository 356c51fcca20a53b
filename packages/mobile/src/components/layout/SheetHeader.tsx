// A sheet's title and subtitle, with its close button.

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { icons, spacing } from '../../theme';
import { AppText } from '../base/AppText';
import { IconButton } from '../controls/IconButton';

interface SheetHeaderProps {
  title: string;
  subtitle?: string | null;
  leading?: ReactNode;
  onClose?(): void;
}

export function SheetHeader({
  title,
  subtitle,
  leading,
  onClose,
}: SheetHeaderProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      {leading}
      <View style={styles.text}>
        <AppText role="heading" variant="sheetTitle">
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="detail" color="secondaryText" numberOfLines={2}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {onClose && (
        <IconButton
          icon={icons.close}
          label={t('common.close')}
          onPress={onClose}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
