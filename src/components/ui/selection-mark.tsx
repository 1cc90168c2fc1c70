import { cn } from '@gluestack-ui/utils/nativewind-utils';
import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { Icon } from './icon';

interface SelectionMarkProps {
  shape: 'checkbox' | 'radio';
  isSelected: boolean;
}

/** The mark alone. The row around it has the role and takes the press. */
export function SelectionMark({ shape, isSelected }: SelectionMarkProps) {
  return (
    <View
      className={cn(
        'h-6 w-6 items-center justify-center border-2',
        shape === 'radio' ? 'rounded-full' : 'rounded-md',
        isSelected ? 'border-primary-fill bg-primary-fill' : 'border-muted',
      )}
    >
      {isSelected && <Icon as={Check} size={16} color="on-fill" />}
    </View>
  );
}
