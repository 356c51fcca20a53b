// Replaces the map in a build that has no Mapbox token.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/base/AppText';
import { IconBadge } from '../../components/base/IconBadge';
import { icons, sizes, spacing } from '../../theme';
import type { MapViewProps } from './types';

export function MissingTokenMessage({ camera }: MapViewProps) {
  const { t } = useTranslation();
  return (
    <View style={[styles.container, camera.padding]}>
      <IconBadge icon={icons.map} size={sizes.badgeLarge} />
      <AppText variant="row" centered>
        {t('map.missingTokenTitle')}
      </AppText>
      <AppText variant="detail" color="secondaryText" centered>
        {t('map.missingTokenText')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xxl,
  },
});
