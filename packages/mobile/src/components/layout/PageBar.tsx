// A page's top bar. It repeats the title once the large one has scrolled away.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useTheme } from '../../context/ThemeContext';
import { icons, iconSizes, palette, sizes, spacing } from '../../theme';
import { AppText } from '../base/AppText';
import { IconButton } from '../controls/IconButton';

interface PageBarProps {
  title: string | null;
  onBack(): void;
}

export function PageBar({ title, onBack }: PageBarProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const borderBottomColor = title ? colors.border : palette.transparent;
  return (
    <View style={[styles.bar, { borderBottomColor }]}>
      <IconButton
        icon={icons.chevronLeft}
        iconSize={iconSizes.xl}
        label={t('common.back')}
        variant="plain"
        color="primaryText"
        onPress={onBack}
      />
      {title ? (
        <Animated.View aria-hidden entering={FadeIn} style={styles.title}>
          <AppText variant="button" centered numberOfLines={1}>
            {title}
          </AppText>
        </Animated.View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  title: { flex: 1, marginRight: sizes.touchTarget },
});
