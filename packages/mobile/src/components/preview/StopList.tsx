// A trip's stops in driving order, each with controls to move or remove it.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import type { SearchResult } from '../../services/api.generated';
import { icons, iconSizes, radii, sizes, spacing } from '../../theme';
import { mapSizes } from '../../theme/map';
import { AppText } from '../base/AppText';
import { IconButton } from '../controls/IconButton';

interface StopListProps {
  stops: SearchResult[];
  onChange(stops: SearchResult[]): void;
}

export function StopList({ stops, onChange }: StopListProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const omitStop = (index: number) =>
    stops.filter((_, otherIndex) => otherIndex !== index);

  function moveStopEarlier(stop: SearchResult, index: number) {
    const reordered = omitStop(index);
    reordered.splice(index - 1, 0, stop);
    onChange(reordered);
  }

  return stops.map((stop, index) => (
    <View
      key={index}
      style={[styles.row, { borderBottomColor: colors.border }]}
    >
      <View style={[styles.number, { backgroundColor: colors.text }]}>
        <AppText variant="badge" color="background" allowFontScaling={false}>
          {index + 1}
        </AppText>
      </View>
      <AppText variant="row" numberOfLines={1} style={styles.name}>
        {stop.name}
      </AppText>
      {index > 0 && (
        <IconButton
          icon={icons.arrowUp}
          iconSize={iconSizes.sm}
          label={t('preview.moveStopEarlier', { name: stop.name })}
          variant="secondary"
          onPress={() => moveStopEarlier(stop, index)}
        />
      )}
      <IconButton
        icon={icons.close}
        iconSize={iconSizes.sm}
        label={t('preview.removeStop', { name: stop.name })}
        variant="secondary"
        onPress={() => onChange(omitStop(index))}
      />
    </View>
  ));
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  number: {
    width: mapSizes.itineraryMarker,
    height: mapSizes.itineraryMarker,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  name: { flex: 1, marginLeft: spacing.sm },
});
