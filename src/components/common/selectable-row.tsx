import { SelectionMark } from '@/components/ui/selection-mark';

import { ListRow, type ListRowProps } from './list-row';

interface SelectableRowProps extends ListRowProps {
  role: 'checkbox' | 'radio';
  isSelected: boolean;
}

export function SelectableRow({ isSelected, ...props }: SelectableRowProps) {
  return (
    <ListRow
      aria-checked={isSelected}
      trailing={<SelectionMark shape={props.role} isSelected={isSelected} />}
      {...props}
    />
  );
}
