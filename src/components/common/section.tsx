import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';

interface SectionProps {
  title?: string;
  /** A caption or a link beside the title. */
  accessory?: ReactNode;
  children: ReactNode;
}

/** A padded card of fields or text. */
export function Section({ title, accessory, children }: SectionProps) {
  return (
    <Card className="gap-4 p-4">
      {title ? (
        <View className="-mb-1 flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
          <Text variant="heading" role="heading">
            {title}
          </Text>
          {accessory}
        </View>
      ) : null}
      {children}
    </Card>
  );
}

/** The heading above a group of cards or rows. */
export function GroupHeading({ title, detail }: { title: string; detail?: string }) {
  return (
    <Text variant="label" role="heading" className="pt-1">
      {title}
      {detail ? <Text variant="secondary"> · {detail}</Text> : null}
    </Text>
  );
}

interface LabeledValueProps {
  label: string;
  value: string;
  className?: string;
}

export function LabeledValue({ label, value, className }: LabeledValueProps) {
  return (
    <View className={className}>
      <Text variant="secondary">{label}</Text>
      <Text selectable>{value}</Text>
    </View>
  );
}
