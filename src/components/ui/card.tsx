import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { View, type ViewProps } from 'react-native';

export function Card({ className, ...props }: ViewProps) {
  return (
    <View
      className={cn('overflow-hidden rounded-xl border border-border bg-surface', className)}
      {...props}
    />
  );
}

export function Divider({ className }: { className?: string }) {
  return <View className={cn('mx-4 h-px bg-border', className)} />;
}
