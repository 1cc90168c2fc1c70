import { cn } from '@gluestack-ui/utils/nativewind-utils';
import type { LucideIcon } from 'lucide-react-native';

import type { ColorName } from '@/lib/theme';

import { Icon } from './icon';
import { Pressable } from './pressable';

interface IconButtonProps {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({ icon, label, onPress, color, isDisabled }: IconButtonProps) {
  return (
    <Pressable
      aria-label={label}
      onPress={() => onPress()}
      disabled={isDisabled}
      className={cn(
        'h-12 w-12 items-center justify-center rounded-full',
        isDisabled && 'opacity-30',
      )}
    >
      <Icon as={icon} size={22} color={color} />
    </Pressable>
  );
}
