import { cn, tva, type VariantProps } from '@gluestack-ui/utils/nativewind-utils';
import { memo, use } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

import { MaxFontScaleContext } from './font-scale';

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

// `adjustsFontSizeToFit` shrinks the font but not a line height, so these sizes set none.
const FITTED_SIZE_CLASSES = {
  title: 'text-[24px]',
  heading: 'text-[18px]',
  strong: 'text-[16px]',
  body: 'text-[16px]',
  label: 'text-[14px]',
  secondary: 'text-[14px]',
  caption: 'text-[12px]',
};

/** At 200% a title would break a ten-letter word in a 320 pt window. */
const TITLE_MAX_FONT_SCALE = 1.5;

type Props = TextProps & VariantProps<typeof getTextClasses>;

export const Text = memo(function Text({
  variant = 'body',
  maxFontSizeMultiplier,
  className,
  ...props
}: Props) {
  const maxFontScale = Math.min(
    use(MaxFontScaleContext),
    variant === 'title' ? TITLE_MAX_FONT_SCALE : Infinity,
  );
  const sizeClass = props.adjustsFontSizeToFit && FITTED_SIZE_CLASSES[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontSizeMultiplier ?? maxFontScale}
      className={getTextClasses({ variant, class: cn(sizeClass, className) })}
      {...props}
    />
  );
});
