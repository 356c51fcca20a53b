// The three kinds of pass as outlined option cards.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PASS_KIND_BADGES, PASS_KINDS } from '../../config/account';
import { useTheme } from '../../context/ThemeContext';
import type { PassKind } from '../../services/api.generated';
import { borderWidths, radii, spacing } from '../../theme';
import { AppText } from '../base/AppText';
import { IconBadge } from '../base/IconBadge';
import { Touchable } from '../controls/Touchable';

interface PassKindPickerProps {
  value: PassKind;
  onChange(kind: PassKind): void;
}

export function PassKindPicker({ value, onChange }: PassKindPickerProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={t('passes.editor.type')}
      style={styles.options}
    >
      {PASS_KINDS.map(kind => {
        const isSelected = kind === value;
        return (
          <Touchable
            key={kind}
            role="radio"
            aria-checked={isSelected}
            onPress={() => {
              if (!isSelected) onChange(kind);
            }}
            style={[
              styles.option,
              isSelected
                ? {
                    backgroundColor: colors.primaryTint,
                    borderColor: colors.primary,
                  }
                : { backgroundColor: colors.card, borderColor: colors.card },
            ]}
          >
            <IconBadge shape="square" {...PASS_KIND_BADGES[kind]} />
            <AppText
              variant="badge"
              color={isSelected ? 'primaryText' : 'text'}
              centered
            >
              {t(`passes.kinds.${kind}.title`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', gap: spacing.sm },
  option: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    borderRadius: radii.lg,
    borderWidth: borderWidths.thick,
  },
});
