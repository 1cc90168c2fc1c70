import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { View } from 'react-native';

import { ListRow, type ListRowProps } from './list-row';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'leading'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A setting that is on or off. The whole row is the switch, for gloved hands. */
export function SwitchRow({ value, onChange, ...props }: SwitchRowProps) {
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View
          className={cn(
            'w-12 rounded-full p-0.5',
            value ? 'items-end bg-primary-fill' : 'items-start bg-neutral-fill',
          )}
        >
          <View className="h-6 w-6 rounded-full bg-on-fill" />
        </View>
      }
      {...props}
    />
  );
}
