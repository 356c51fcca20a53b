// One pass in the list. An expired pass loses its color.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PASS_KIND_BADGES } from '../../config/account';
import { useTheme } from '../../context/ThemeContext';
import { computePassStatus } from '../../helpers/passes/passExpiry';
import type { Pass } from '../../services/api.generated';
import { icons, palette, radii, sizes, spacing } from '../../theme';
import { AppText } from '../base/AppText';
import { Icon } from '../base/Icon';
import { IconBadge } from '../base/IconBadge';
import { Touchable } from '../controls/Touchable';
import { PassStatusTag } from './PassStatusTag';

interface PassCardProps {
  pass: Pass;
  /** Undefined while the catalog is unavailable. */
  regionName?: string;
  today: string;
  onPress(): void;
}

export function PassCard({ pass, regionName, today, onPress }: PassCardProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { icon, color } = PASS_KIND_BADGES[pass.kind];
  const isExpired = computePassStatus(pass.validUntil, today) === 'expired';
  return (
    <Touchable
      onPress={onPress}
      style={[styles.card, { backgroundColor: colors.card }]}
    >
      <IconBadge
        shape="square"
        size={sizes.badgeLarge}
        icon={icon}
        color={isExpired ? palette.gray : color}
      />
      <View style={styles.text}>
        <View>
          <AppText variant="button" numberOfLines={2}>
            {pass.label}
          </AppText>
          <AppText variant="detail" color="secondaryText" numberOfLines={2}>
            {[t(`passes.kinds.${pass.kind}.title`), regionName]
              .filter(Boolean)
              .join(' · ')}
          </AppText>
        </View>
        <PassStatusTag validUntil={pass.validUntil} today={today} />
      </View>
      <Icon path={icons.chevronRight} color={colors.secondaryText} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.lg,
  },
  text: { flex: 1, gap: spacing.xs },
});
