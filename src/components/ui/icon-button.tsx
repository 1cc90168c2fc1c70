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
}

export function IconButton({ icon, label, onPress, color }: IconButtonProps) {
  return (
    <Pressable
      aria-label={label}
      onPress={() => onPress()}
      className="h-12 w-12 items-center justify-center rounded-full"
    >
      <Icon as={icon} size={22} color={color} />
    </Pressable>
  );
}
