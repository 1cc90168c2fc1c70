import type { Option } from '@/components/ui/option';
import { Sheet, type SheetControlProps } from '@/components/ui/sheet';

import { SearchableList } from './searchable-list';
import { SelectableRow } from './selectable-row';

const MAX_OPTIONS_WITHOUT_SEARCH = 9;

interface OptionSheetProps<Value extends string> extends SheetControlProps {
  title: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value | null) => void;
  /** Adds a first option that selects null. */
  nullLabel?: string;
}

/** Picks one option. A long list gets a search field. */
export function OptionSheet<Value extends string>({
  options,
  value,
  onChange,
  nullLabel,
  ...sheetProps
}: OptionSheetProps<Value>) {
  const rows = nullLabel
    ? [{ value: null, label: nullLabel, description: undefined }, ...options]
    : options;
  const isSearchable = rows.length > MAX_OPTIONS_WITHOUT_SEARCH;

  const renderRow = (row: (typeof rows)[number]) => (
    <SelectableRow
      key={row.value}
      role="radio"
      isSelected={row.value === value}
      title={row.label}
      subtitle={row.description}
      onPress={() => {
        onChange(row.value);
        sheetProps.onClose();
      }}
    />
  );

  return (
    <Sheet isTall={isSearchable} {...sheetProps}>
      {isSearchable ? (
        <SearchableList
          items={rows}
          getKey={(row) => String(row.value)}
          getSearchText={(row) => `${row.label} ${row.description ?? ''}`}
          renderItem={renderRow}
        />
      ) : (
        rows.map(renderRow)
      )}
    </Sheet>
  );
}
