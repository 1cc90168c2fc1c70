import Search from 'lucide-react-native/icons/search';

import { IconButton } from '@/components/ui/icon-button';
import { t } from '@/translations';

import { openSearch } from './navigation';

export function SearchButton() {
  return <IconButton icon={Search} label={t('search.title')} onPress={openSearch} />;
}
