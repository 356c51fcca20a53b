// The first letter of a display name on a circle.

import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { radii, sizes } from '../../theme';
import { AppText } from '../base/AppText';

export function Avatar({ displayName }: { displayName: string }) {
  const { colors } = useTheme();
  const [initial] = Array.from(displayName.toUpperCase());
  return (
    <View
      aria-hidden
      style={[styles.avatar, { backgroundColor: colors.primaryFill }]}
    >
      <AppText variant="sheetTitle" color="onPrimary" allowFontScaling={false}>
        {initial}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.badgeLarge,
    height: sizes.badgeLarge,
    borderRadius: radii.pill,
  },
});
