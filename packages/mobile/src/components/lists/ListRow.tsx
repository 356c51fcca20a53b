// One row of a list: a leading icon, a title with a detail line, and a value.

import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { icons, sizes, spacing, type Colors } from '../../theme';
import { AppText } from '../base/AppText';
import { Icon } from '../base/Icon';
import { Touchable } from '../controls/Touchable';

export interface ListRowProps extends Pick<
  AccessibilityProps,
  'role' | 'aria-checked'
> {
  title: string;
  titleColor?: keyof Colors;
  detail?: ReactNode;
  detailLineCount?: number;
  value?: string;
  leading?: ReactNode;
  /** Inside the pressable area, such as a check mark. */
  trailing?: ReactNode;
  /** Beside the pressable area: a control with its own action. */
  action?: ReactNode;
  hasChevron?: boolean;
  onPress?(): void;
}

export function ListRow({
  title,
  titleColor,
  detail,
  detailLineCount,
  value,
  leading,
  trailing,
  action,
  hasChevron,
  onPress,
  ...accessibilityProps
}: ListRowProps) {
  const { colors } = useTheme();
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <AppText variant="row" color={titleColor} numberOfLines={2}>
          {title}
        </AppText>
        {detail ? (
          <AppText
            variant="detail"
            color="secondaryText"
            numberOfLines={detailLineCount}
          >
            {detail}
          </AppText>
        ) : null}
      </View>
      {value ? (
        <AppText color="secondaryText" numberOfLines={1} style={styles.value}>
          {value}
        </AppText>
      ) : null}
      {trailing}
      {hasChevron && (
        <Icon path={icons.chevronRight} color={colors.secondaryText} />
      )}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          onPress={() => onPress()}
          style={styles.content}
          {...accessibilityProps}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.row,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
  value: { maxWidth: '40%' },
});
