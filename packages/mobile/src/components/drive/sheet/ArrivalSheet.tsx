// The summary of a drive that has reached its destination, and parking nearby.

import { useTranslation } from 'react-i18next';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { POI_KINDS } from '../../../config/pois';
import { convertSpeed } from '../../../helpers/units';
import { useDriveLayout } from '../../../hooks/drive/useDriveLayout';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useFormatter } from '../../../hooks/useFormatter';
import type { TripSummary } from '../../../store/driving/driveSlice';
import { icons, palette, sizes } from '../../../theme';
import { poiHeightRatios } from '../../../theme/pois';
import { FigureRow } from '../../base/FigureRow';
import { IconBadge } from '../../base/IconBadge';
import { Button } from '../../controls/Button';
import { Sheet } from '../../layout/Sheet';
import { SheetHeader } from '../../layout/SheetHeader';
import { NearbyParkingCard } from '../../pois/parking/NearbyParkingCard';

interface ArrivalSheetProps {
  summary: TripSummary;
  onHeightChange(height: number): void;
  onDone(): void;
}

export function ArrivalSheet({
  summary,
  onHeightChange,
  onDone,
}: ArrivalSheetProps) {
  const { destination, distanceM, durationS } = summary;
  const { t } = useTranslation();
  const { height, sidePanel } = useDriveLayout();
  const { formatDistance, formatDuration, speedUnit, units } = useFormatter();
  const averageSpeed = Math.round(
    convertSpeed(distanceM / Math.max(1, durationS), units)
  );
  const figures = [
    { caption: t('drive.arrival.duration'), value: formatDuration(durationS) },
    { caption: t('drive.arrival.distance'), value: formatDistance(distanceM) },
    {
      caption: t('drive.arrival.averageSpeed'),
      value: `${averageSpeed} ${speedUnit}`,
    },
  ];
  const needsParking = !POI_KINDS.some(kind => kind === destination.category);
  useAnnouncement(t('drive.arrival.title'));

  return (
    <Sheet
      maxHeight={sidePanel ? undefined : height * poiHeightRatios.arrivalSheet}
      onHeightChange={onHeightChange}
      style={sidePanel}
    >
      <SheetHeader
        title={t('drive.arrival.title')}
        subtitle={destination.name}
        leading={
          <Animated.View entering={ZoomIn}>
            <IconBadge
              icon={icons.flagCheckered}
              color={palette.green}
              size={sizes.badgeLarge}
            />
          </Animated.View>
        }
        onClose={onDone}
      />
      <FigureRow figures={figures} />
      {needsParking && <NearbyParkingCard destination={destination} />}
      <Button label={t('common.done')} onPress={onDone} />
    </Sheet>
  );
}
