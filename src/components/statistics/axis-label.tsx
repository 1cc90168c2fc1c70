import { Text } from '@/components/ui/text';

/** Its size is capped because the plot does not scale. Each chart also states its values in text. */
export function AxisLabel(props: { className?: string; children: string }) {
  return <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.2} {...props} />;
}
