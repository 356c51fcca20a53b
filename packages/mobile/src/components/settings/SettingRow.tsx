// A list row with its icon on a colored tile.

import { sizes } from '../../theme';
import { IconBadge } from '../base/IconBadge';
import { ListRow, type ListRowProps } from '../lists/ListRow';

export interface SettingIconProps {
  icon: string;
  color: string;
}

export function SettingIcon(props: SettingIconProps) {
  return <IconBadge shape="square" size={sizes.badgeSmall} {...props} />;
}

export function SettingRow({
  icon,
  color,
  ...props
}: SettingIconProps & ListRowProps) {
  return (
    <ListRow
      hasChevron
      leading={<SettingIcon icon={icon} color={color} />}
      {...props}
    />
  );
}
