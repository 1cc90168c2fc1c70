import { ListRow, type ListRowProps } from '@/components/common/list-row';
import { SelectionMark } from '@/components/ui/selection-mark';

export function RadioRow({ isSelected, ...props }: ListRowProps & { isSelected: boolean }) {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      trailing={<SelectionMark shape="radio" isSelected={isSelected} />}
      {...props}
    />
  );
}
