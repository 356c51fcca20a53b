// One place in a list, with its straight-line distance from the driver.

import type { ReactNode } from 'react';
import { useTheme } from '../../context/ThemeContext';
import { measureDistanceM } from '../../guidance/geometry';
import { useCoarsePosition } from '../../hooks/planning/useCoarsePosition';
import { useFormatter } from '../../hooks/useFormatter';
import type { SearchResult } from '../../services/api.generated';
import { icons } from '../../theme';
import { AppText } from '../base/AppText';
import { IconBadge } from '../base/IconBadge';
import { ListRow } from '../lists/ListRow';
import { CATEGORY_ICONS } from './placeCategories';

export const getPlaceKey = ({ name, lat, lng }: SearchResult): string =>
  `${lat},${lng},${name}`;

interface PlaceRowProps {
  place: SearchResult;
  icon?: string;
  isRecent?: boolean;
  action?: ReactNode;
  onPress(): void;
}

export function PlaceRow({
  place,
  icon = CATEGORY_ICONS[place.category],
  isRecent,
  action,
  onPress,
}: PlaceRowProps) {
  const { colors } = useTheme();
  const { formatDistance } = useFormatter();
  const position = useCoarsePosition();
  const badge = isRecent ? (
    <IconBadge
      icon={icons.history}
      color={colors.surface}
      iconColor={colors.secondaryText}
    />
  ) : (
    <IconBadge icon={icon} />
  );
  return (
    <ListRow
      leading={badge}
      title={place.name}
      detail={place.address}
      detailLineCount={1}
      trailing={
        position && (
          <AppText variant="detail" color="secondaryText">
            {formatDistance(measureDistanceM(position, place))}
          </AppText>
        )
      }
      action={action}
      onPress={onPress}
    />
  );
}
