import { cn } from '@gluestack-ui/utils/nativewind-utils';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';

interface StepButton {
  label: string;
  isDisabled?: boolean;
  onPress: () => void;
}

interface StepperProps {
  label: string;
  previous: StepButton;
  next: StepButton;
  className?: string;
}

export function Stepper({ label, previous, next, className }: StepperProps) {
  return (
    <View className={cn('flex-row items-center justify-between', className)}>
      <IconButton icon={ChevronLeft} {...previous} />
      <Text variant="strong" aria-live="polite" className="shrink text-center">
        {label}
      </Text>
      <IconButton icon={ChevronRight} {...next} />
    </View>
  );
}
