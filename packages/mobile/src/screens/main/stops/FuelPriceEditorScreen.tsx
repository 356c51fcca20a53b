// A driver at a station enters the prices on its sign.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { DiscardDialog } from '../../../components/feedback/DiscardDialog';
import { ErrorLine } from '../../../components/feedback/ErrorLine';
import { Notice } from '../../../components/feedback/Notice';
import { Page } from '../../../components/layout/Page';
import { FuelPriceField } from '../../../components/pois/prices/FuelPriceField';
import { FUEL_TYPES } from '../../../config/pois';
import { listSoldFuelTypes } from '../../../helpers/pois/fuelPrices';
import { getPoiName } from '../../../helpers/pois/poiText';
import { useRequireSignIn } from '../../../hooks/account/useRequireSignIn';
import { useFuelPriceDraft } from '../../../hooks/pois/useFuelPriceDraft';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import type { ScreenProps } from '../../../navigation/types';
import { selectPriceUpdateBlocker } from '../../../store/pois/priceUpdates';
import { toastShown } from '../../../store/toastSlice';
import { icons, spacing } from '../../../theme';

export function FuelPriceEditorScreen({
  route: {
    params: { station },
  },
}: ScreenProps<'FuelPriceEditor'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const requireSignIn = useRequireSignIn();
  const draft = useFuelPriceDraft(station);
  const guard = useDiscardGuard(draft.hasChanges);
  const blocker = useAppSelector(state =>
    selectPriceUpdateBlocker(state, station)
  );
  const [fuelTypes, setFuelTypes] = useState(listSoldFuelTypes(station));

  async function submitPrices() {
    if (!(await draft.savePrices())) return;
    dispatch(toastShown(t('pois.editor.saved')));
    guard.closeScreen();
  }

  return (
    <Page
      title={t('pois.editor.title')}
      subtitle={t('pois.editor.subtitle', { name: getPoiName(station) })}
      footer={
        <>
          {blocker && (
            <Notice tone="warning" text={t(`pois.editor.${blocker}`)} />
          )}
          <ErrorLine error={draft.saveError} />
          <Button
            label={t('pois.editor.save')}
            disabled={!draft.hasChanges || blocker !== null}
            isLoading={draft.isSaving}
            onPress={() => requireSignIn('price', submitPrices)}
          />
        </>
      }
    >
      <View style={styles.fields}>
        {fuelTypes.map(fuelType => (
          <FuelPriceField
            key={fuelType}
            station={station}
            fuelType={fuelType}
            text={draft.getText(fuelType)}
            error={draft.getFieldError(fuelType)}
            onChangeText={text => draft.setText(fuelType, text)}
          />
        ))}
        {fuelTypes.length < FUEL_TYPES.length && (
          <Button
            compact
            variant="link"
            icon={icons.plus}
            label={t('pois.editor.otherFuels')}
            onPress={() => setFuelTypes(FUEL_TYPES)}
          />
        )}
      </View>
      <DiscardDialog
        guard={guard}
        title={t('pois.editor.discardTitle')}
        text={t('pois.editor.discardText')}
      />
    </Page>
  );
}

const styles = StyleSheet.create({ fields: { gap: spacing.sm } });
