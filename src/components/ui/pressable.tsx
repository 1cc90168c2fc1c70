import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { Pressable as NativePressable, type PressableProps } from 'react-native';

/** A touch target that dims while it is pressed. */
export function Pressable({ className, ...props }: PressableProps) {
  return (
    <NativePressable role="button" className={cn('active:opacity-60', className)} {...props} />
  );
}
