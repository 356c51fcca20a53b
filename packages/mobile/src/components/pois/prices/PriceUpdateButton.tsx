// Opens the price editor, or says why prices cannot be updated right now.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRequireSignIn } from '../../../hooks/account/useRequireSignIn';
import { useAppSelector } from '../../../hooks/useStore';
import type { Poi } from '../../../services/api.generated';
import { selectPriceUpdateBlocker } from '../../../store/pois/priceUpdates';
import { icons, spacing } from '../../../theme';
import { AppText } from '../../base/AppText';
import { Button } from '../../controls/Button';

export function PriceUpdateButton({ station }: { station: Poi }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  const blocker = useAppSelector(state =>
    selectPriceUpdateBlocker(state, station)
  );

  if (blocker) {
    return (
      <AppText
        variant="detail"
        color="secondaryText"
        centered
        style={styles.spaced}
      >
        {t(`pois.editor.${blocker}`)}
      </AppText>
    );
  }
  return (
    <Button
      compact
      variant="tinted"
      icon={icons.pencil}
      label={t(
        station.fuelPrices?.length ? 'pois.updatePrices' : 'pois.addPrice'
      )}
      onPress={() =>
        requireSignIn('price', () =>
          navigation.navigate('FuelPriceEditor', { station })
        )
      }
      style={styles.spaced}
    />
  );
}

const styles = StyleSheet.create({ spaced: { marginTop: spacing.sm } });
