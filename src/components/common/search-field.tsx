import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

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
  /** A button beside the field. */
  accessory?: ReactNode;
}

export function SearchField({ label, value, onChange, autoFocus, accessory }: SearchFieldProps) {
  return (
    <View className="flex-row items-center gap-1">
      <View className="flex-1">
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
              <View className="-my-px">
                <IconButton
                  icon={X}
                  color="muted"
                  label={t('common.clearSearch')}
                  onPress={() => onChange('')}
                />
              </View>
            )
          }
        />
      </View>
      {accessory}
    </View>
  );
}
