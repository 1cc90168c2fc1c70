import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';

import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Input } from '@/components/ui/input';
import { MAX_SHORT_TEXT_LENGTH } from '@/lib/validation';
import { t } from '@/translations';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ label, value, onChange, autoFocus }: SearchFieldProps) {
  return (
    <Input
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      maxLength={MAX_SHORT_TEXT_LENGTH}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon as={Search} color="muted" />}
      trailing={
        value !== '' && (
          <IconButton
            icon={X}
            color="muted"
            label={t('common.clearSearch')}
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}
