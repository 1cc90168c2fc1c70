import { cn } from '@gluestack-ui/utils/nativewind-utils';
import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';

import { useScaledLineCount } from '@/components/ui/font-scale';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { InputFrame } from '@/components/ui/input';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { t } from '@/translations';

interface PickerButtonProps {
  label: string;
  /** The chosen value, as text. */
  text: string | undefined;
  detail?: string;
  placeholder?: string;
  icon: LucideIcon;
  isInvalid?: boolean;
  onPress: () => void;
  onClear?: () => void;
}

/** Looks like an input, and opens a picker. */
export function PickerButton({
  label,
  text,
  detail,
  placeholder = t('forms.notSet'),
  icon,
  isInvalid,
  onPress,
  onClear,
}: PickerButtonProps) {
  const lineCount = useScaledLineCount(1);
  const isClearable = onClear !== undefined && text !== undefined;
  return (
    <InputFrame isInvalid={isInvalid}>
      <Pressable
        aria-label={[label, text ?? placeholder, detail].filter(Boolean).join(', ')}
        onPress={() => onPress()}
        className={cn('min-h-12 flex-1 flex-row items-center gap-2 pl-3', !isClearable && 'pr-3')}
      >
        <View className="flex-1 flex-row flex-wrap items-baseline gap-x-2">
          <Text
            numberOfLines={lineCount}
            className={cn('shrink', text === undefined && 'text-muted')}
          >
            {text ?? placeholder}
          </Text>
          {detail ? <Text variant="caption">{detail}</Text> : null}
        </View>
        {!isClearable && <Icon as={icon} color="muted" />}
      </Pressable>
      {isClearable && (
        <IconButton
          icon={X}
          color="muted"
          label={t('forms.removeValue', { label })}
          onPress={onClear}
        />
      )}
    </InputFrame>
  );
}
