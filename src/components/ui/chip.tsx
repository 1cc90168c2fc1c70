import { cn } from '@gluestack-ui/utils/nativewind-utils';
import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { useScaledLineCount } from './font-scale';
import { Icon } from './icon';
import { Pressable } from './pressable';
import { Text } from './text';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox' | 'button';
  trailingIcon?: LucideIcon;
}

/** A selectable pill. Its touch target is taller than the pill. */
export function Chip({ label, isSelected, onPress, role = 'radio', trailingIcon }: ChipProps) {
  const lineCount = useScaledLineCount(2);
  return (
    <Pressable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      className="min-h-12 max-w-full justify-center py-1"
    >
      <View
        className={cn(
          'min-h-10 flex-row items-center gap-1.5 rounded-full border px-4 py-1',
          isSelected ? 'border-foreground bg-foreground' : 'border-input-border bg-surface',
        )}
      >
        <Text
          variant="label"
          numberOfLines={lineCount}
          className={cn('shrink', isSelected && 'text-surface')}
        >
          {label}
        </Text>
        {trailingIcon && (
          <Icon as={trailingIcon} size={16} color={isSelected ? 'surface' : 'muted'} />
        )}
      </View>
    </Pressable>
  );
}
