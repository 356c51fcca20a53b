// A list row that is one of several choices; the chosen one has a check mark.

import { useTheme } from '../../context/ThemeContext';
import { icons } from '../../theme';
import { Icon } from '../base/Icon';
import { ListRow, type ListRowProps } from '../lists/ListRow';

interface RadioRowProps extends Pick<
  ListRowProps,
  'title' | 'detail' | 'leading' | 'action'
> {
  isSelected: boolean;
  onPress(): void;
}

export function RadioRow({ isSelected, ...props }: RadioRowProps) {
  const { colors } = useTheme();
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      trailing={
        <Icon
          path={isSelected ? icons.checkCircle : icons.circleOutline}
          color={isSelected ? colors.primaryText : colors.strongBorder}
        />
      }
      {...props}
    />
  );
}
