import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { useTheme } from '@/hooks/common/use-theme';

interface InputFrameProps {
  isFocused?: boolean;
  isInvalid?: boolean;
  children: ReactNode;
}

export function InputFrame({ isFocused, isInvalid, children }: InputFrameProps) {
  const validBorderClass = isFocused ? 'border-primary' : 'border-input-border';
  return (
    <View
      className={cn(
        // A 48 pt button fits inside the border, so one that appears does not change the height.
        'min-h-[50px] flex-row items-center rounded-lg border bg-surface',
        isInvalid ? 'border-danger' : validBorderClass,
      )}
    >
      {/* A wider border on the frame itself would change the field's height. */}
      {isInvalid && (
        <View
          className="absolute -inset-px rounded-lg border-2 border-danger"
          style={{ pointerEvents: 'none' }}
        />
      )}
      {children}
    </View>
  );
}

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  isInvalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function Input({ isInvalid, leading, trailing, className, onBlur, ...props }: InputProps) {
  const { colors, colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <InputFrame isFocused={isFocused} isInvalid={isInvalid}>
      {leading && <View className="pl-3">{leading}</View>}
      <TextInput
        placeholderTextColor={colors.muted}
        keyboardAppearance={colorScheme}
        maxFontSizeMultiplier={2}
        textAlignVertical={props.multiline ? 'top' : 'center'}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        // A line height, which `text-base` sets, shifts the text of a one-line input on iOS.
        className={cn(
          'min-w-0 flex-1 self-stretch p-3 font-normal text-[16px] text-foreground',
          props.multiline && 'max-h-64 min-h-24 leading-[22px]',
          className,
        )}
        {...props}
      />
      {trailing}
    </InputFrame>
  );
}
