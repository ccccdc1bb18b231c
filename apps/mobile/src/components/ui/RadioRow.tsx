import CircleIcon from 'lucide-react-native/icons/circle';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

export function RadioRow({
  isSelected,
  ...rowProps
}: ListRowProps & { isSelected: boolean }): ReactElement {
  return (
    <ListRow
      {...rowProps}
      role="radio"
      aria-checked={isSelected}
      indicator={
        <Icon
          icon={isSelected ? CircleCheckIcon : CircleIcon}
          size={24}
          colour={isSelected ? 'primary' : 'borderStrong'}
        />
      }
    />
  );
}
