// Large tiles in equal columns, for report types and for subtypes.

import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useTheme } from '../../../context/ThemeContext';
import { getAlertLabel } from '../../../helpers/reportLabels';
import type {
  ReportSubtype,
  ReportType,
} from '../../../services/api.generated';
import { borderWidths, radii, sizes, spacing } from '../../../theme';
import { reportSizes } from '../../../theme/reports';
import { AppText } from '../../base/AppText';
import { Touchable } from '../../controls/Touchable';
import { ReportBadge } from '../ReportBadge';

const PORTRAIT_COLUMN_COUNT = 3;
const LANDSCAPE_COLUMN_COUNT = 4;

interface ReportTile {
  type: ReportType;
  subtype?: ReportSubtype;
  /** Makes the tile a toggle rather than a button. */
  isSelected?: boolean;
  onPress(): void;
}

export function ReportTileGrid({ tiles }: { tiles: ReportTile[] }) {
  const { colors } = useTheme();
  const { width, height } = useSafeAreaFrame();
  const isCompact = height < reportSizes.compactScreenHeight;
  // Two and four tiles fill two columns without a gap.
  const portraitColumnCount = [2, 4].includes(tiles.length)
    ? 2
    : PORTRAIT_COLUMN_COUNT;
  const columnCount =
    width > height
      ? Math.min(tiles.length, LANDSCAPE_COLUMN_COUNT)
      : portraitColumnCount;
  return (
    <View style={styles.grid}>
      {tiles.map(({ type, subtype, isSelected, onPress }) => (
        <View
          key={subtype ?? type}
          style={[
            styles.cell,
            { width: `${Math.floor(1000 / columnCount) / 10}%` },
          ]}
        >
          <Touchable
            role={isSelected === undefined ? 'button' : 'checkbox'}
            aria-checked={isSelected}
            onPress={() => onPress()}
            style={[
              styles.tile,
              isCompact && styles.compactTile,
              isSelected
                ? {
                    backgroundColor: colors.primaryTint,
                    borderColor: colors.primary,
                  }
                : {
                    backgroundColor: colors.surface,
                    borderColor: colors.surface,
                  },
            ]}
          >
            <ReportBadge
              kind={type}
              subtype={subtype}
              size={isCompact ? sizes.badgeMedium : sizes.badgeLarge}
            />
            <View style={styles.label}>
              <AppText
                variant={isCompact ? 'badge' : 'label'}
                centered
                adjustsFontSizeToFit
                numberOfLines={3}
              >
                {getAlertLabel(type, subtype)}
              </AppText>
            </View>
          </Touchable>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { padding: spacing.xs },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    minHeight: reportSizes.tileHeight,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.lg,
    borderWidth: borderWidths.thick,
  },
  compactTile: {
    minHeight: reportSizes.compactTileHeight,
    paddingTop: spacing.sm,
    paddingHorizontal: 0,
  },
  label: {
    flexGrow: 1,
    alignSelf: 'stretch',
    marginHorizontal: -borderWidths.thick,
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
});
