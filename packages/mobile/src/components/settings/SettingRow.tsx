// A list row with its icon on a colored tile.

import { useWindowDimensions } from 'react-native';
import { sizes } from '../../theme';
import { accountSizes } from '../../theme/account';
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
  value,
  ...props
}: SettingIconProps & ListRowProps) {
  const { width, fontScale } = useWindowDimensions();
  const fitsValueBesideTitle =
    width / fontScale >= accountSizes.minInlineValueWidth;
  return (
    <ListRow
      hasChevron
      leading={<SettingIcon icon={icon} color={color} />}
      {...(fitsValueBesideTitle ? { value } : { detail: value })}
      {...props}
    />
  );
}
