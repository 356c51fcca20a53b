// The button at the end of a planned trip's row.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { icons, iconSizes } from '../../theme';
import { IconButton } from '../controls/IconButton';
import { CancelTripDialog } from './CancelTripDialog';

interface CancelTripButtonProps {
  tripId: string;
  destinationName: string;
}

export function CancelTripButton(props: CancelTripButtonProps) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton
        icon={icons.close}
        iconSize={iconSizes.sm}
        label={t('map.cancelTrip', { name: props.destinationName })}
        variant="secondary"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <CancelTripDialog {...props} onClose={() => setIsConfirming(false)} />
      )}
    </>
  );
}
