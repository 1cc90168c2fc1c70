import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useDeferredValue, useState } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { filterBySearch } from '@/lib/text';
import { t } from '@/translations';

import { NoResults } from './empty-state';
import { SearchField } from './search-field';

interface SearchableListProps<Item> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  getSearchText: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  /** Shown between the search field and the list. */
  toolbar?: ReactNode;
}

/** The content of a tall sheet: a search field over a virtualized list, filtered on the phone. */
export function SearchableList<Item>({
  items,
  getKey,
  getSearchText,
  renderItem,
  toolbar,
}: SearchableListProps<Item>) {
  const [search, setSearch] = useState('');
  const matches = filterBySearch(items, useDeferredValue(search), getSearchText);
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => state.height);

  return (
    <>
      <View className="gap-3 px-4 py-2">
        <SearchField label={t('common.search')} value={search} onChange={setSearch} />
        {toolbar}
      </View>
      <BottomSheetFlatList
        data={matches}
        keyExtractor={getKey}
        renderItem={({ item }: { item: Item }) => renderItem(item)}
        ListEmptyComponent={<NoResults />}
        initialNumToRender={14}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: Math.max(insets.bottom, keyboardHeight) + 16 }}
      />
    </>
  );
}
