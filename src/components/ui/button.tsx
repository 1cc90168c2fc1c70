import { cn } from '@gluestack-ui/utils/nativewind-utils';
import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator } from 'react-native';

import { useTheme } from '@/hooks/common/use-theme';
import type { ColorName } from '@/lib/theme';

import { Icon } from './icon';
import { Pressable } from './pressable';
import { Text } from './text';

const VARIANTS = {
  primary: { classes: 'bg-primary-fill', color: 'on-fill' },
  danger: { classes: 'bg-danger-fill', color: 'on-fill' },
  outline: { classes: 'border border-input-border bg-surface', color: 'foreground' },
  link: { classes: 'px-2', color: 'primary' },
} satisfies Record<string, { classes: string; color: ColorName }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  /** Overrides the variant's color for the label and the icon. */
  color?: ColorName;
  isBusy?: boolean;
  isDisabled?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  color = VARIANTS[variant].color,
  isBusy = false,
  isDisabled = false,
  className,
}: ButtonProps) {
  const { colors } = useTheme();
  return (
    <Pressable
      onPress={() => onPress()}
      disabled={isBusy || isDisabled}
      aria-busy={isBusy}
      className={cn(
        'min-h-12 min-w-12 flex-row items-center justify-center gap-2 rounded-lg px-4 py-2',
        VARIANTS[variant].classes,
        isDisabled && 'opacity-50',
        className,
      )}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isBusy && <Icon as={icon} color={color} />}
      <Text variant="strong" className="shrink text-center" style={{ color: colors[color] }}>
        {label}
      </Text>
    </Pressable>
  );
}
