import { useState } from 'react';

import { useDebouncedValue } from '@/hooks/common/use-debounced-value';

/** Holds a `SearchField`'s text. `search` is that text trimmed and debounced, or undefined if blank. */
export function useSearchText() {
  const [value, onChange] = useState('');
  const search = useDebouncedValue(value.trim()) || undefined;
  return { search, searchFieldProps: { value, onChange }, clearSearch: () => onChange('') };
}
