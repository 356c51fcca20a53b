// The yellow button that opens the Report Sheet and counts unsent reports.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../hooks/useStore';
import { selectQueuedCount } from '../../store/alerts/reporting/queueSlice';
import {
  borderWidths,
  icons,
  iconSizes,
  palette,
  radii,
  shadows,
  spacing,
} from '../../theme';
import { reportSizes } from '../../theme/reports';
import { AppText } from '../base/AppText';
import { Icon } from '../base/Icon';
import { Touchable } from '../controls/Touchable';

export function ReportButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useAppSelector(selectQueuedCount);
  const label = t('reports.button');
  return (
    <Touchable
      aria-label={
        count > 0 ? `${label}, ${t('reports.waiting', { count })}` : label
      }
      onPress={() => navigation.navigate('Report')}
      style={styles.button}
    >
      <Icon path={icons.alertPlus} size={iconSizes.xl} color={palette.ink} />
      {count > 0 && (
        <View style={styles.count}>
          <Icon
            path={icons.clockOutline}
            size={iconSizes.xs}
            color={palette.white}
          />
          <AppText variant="badge" color="onPrimary" tabular>
            {count}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    ...shadows.floating,
    width: reportSizes.button,
    height: reportSizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sheet,
    backgroundColor: palette.yellow,
  },
  count: {
    position: 'absolute',
    top: -spacing.sm,
    right: -spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    minHeight: reportSizes.countBadge,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: borderWidths.thick,
    borderColor: palette.white,
    backgroundColor: palette.ink,
  },
});
