// The colored circle that stands for a report type or a mapped hazard.

import { getAlertAppearance, type AlertKind } from '../../config/reportTypes';
import type { ReportSubtype } from '../../services/api.generated';
import { IconBadge } from '../base/IconBadge';

interface ReportBadgeProps {
  kind: AlertKind;
  subtype?: ReportSubtype | null;
  size?: number;
}

export function ReportBadge({ kind, subtype, size }: ReportBadgeProps) {
  return <IconBadge {...getAlertAppearance(kind, subtype)} size={size} />;
}
