// Tells a driver outside the server's road region that routes end there.

import { useTranslation } from 'react-i18next';
import { containsPosition } from '../../../helpers/boundingBoxes';
import { useCoarsePosition } from '../../../hooks/planning/useCoarsePosition';
import { useGetRegionQuery } from '../../../services/api.generated';
import { icons } from '../../../theme';
import { Notice } from '../../feedback/Notice';

export function CoverageNotice({ onShowRegion }: { onShowRegion(): void }) {
  const { t } = useTranslation();
  const position = useCoarsePosition();
  const { data: region } = useGetRegionQuery();
  if (!position || !region || containsPosition(region.bbox, position))
    return null;
  return (
    <Notice
      icon={icons.mapMarkerOff}
      text={t('map.outsideRegion', { region: region.name })}
      action={{ label: t('map.showRegion'), onPress: onShowRegion }}
    />
  );
}
