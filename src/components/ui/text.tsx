import { tva, type VariantProps } from '@gluestack-ui/utils/nativewind-utils';
import { Text as NativeText, type TextProps } from 'react-native';

const getTextClasses = tva({
  base: 'font-normal text-foreground',
  variants: {
    variant: {
      title: 'font-bold text-2xl',
      heading: 'font-semibold text-lg',
      strong: 'font-semibold text-base',
      body: 'text-base',
      label: 'font-semibold text-sm',
      secondary: 'text-sm text-muted',
      caption: 'text-xs text-muted',
    },
  },
});

type Props = TextProps & VariantProps<typeof getTextClasses>;

export function Text({ variant = 'body', className, ...props }: Props) {
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      className={getTextClasses({ variant, class: className })}
      {...props}
    />
  );
}
