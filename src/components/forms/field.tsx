import { cn } from '@gluestack-ui/utils/nativewind-utils';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {
  createContext,
  type ReactNode,
  type Ref,
  use,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
} from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import { useAnnouncement } from '@/components/common/use-announcement';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

/** The props that bind a field to the form value `name`, whose type is `Value`. */
export interface BoundFieldProps<Values extends FieldValues, Value> {
  control: Control<Values, unknown, FieldValues>;
  name: FieldPathByValue<Values, Value>;
  label: string;
  hint?: string;
}

export const ScrollToViewContext = createContext<((view: View) => void) | null>(null);

interface FieldProps {
  label?: string;
  hint?: string;
  error?: string;
  /** The ref from `useController`. The form scrolls here when this is its first invalid field. */
  focusRef?: Ref<{ focus: () => void }>;
  className?: string;
  children: ReactNode;
}

/** A control with its label above, and its error or hint below. */
export function Field({ label, hint, error, focusRef, className, children }: FieldProps) {
  const viewRef = useRef<View>(null);
  const scrollToView = use(ScrollToViewContext);
  useImperativeHandle(focusRef, () => ({
    focus() {
      if (viewRef.current) scrollToView?.(viewRef.current);
    },
  }));

  return (
    <View ref={viewRef} collapsable={false} className={cn('gap-1.5', className)}>
      {label ? <Text variant="label">{label}</Text> : null}
      {children}
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? <Text variant="secondary">{hint}</Text> : null}
    </View>
  );
}

export function FieldError({ message }: { message: string }) {
  useAnnouncement(message);
  return (
    <View role="alert" aria-live="polite" className="flex-row gap-2">
      <View className="pt-0.5">
        <Icon as={CircleAlert} color="danger" size={16} />
      </View>
      <Text variant="secondary" className="flex-1 text-danger">
        {message}
      </Text>
    </View>
  );
}

/** Scrolls the form to the top of its parent, once, when it mounts. */
export function ScrollAnchor({ className = 'top-0' }: { className?: string }) {
  const viewRef = useRef<View>(null);
  const scrollToView = use(ScrollToViewContext);
  const scrollToAnchor = useEffectEvent(() => {
    if (viewRef.current) scrollToView?.(viewRef.current);
  });
  useEffect(() => scrollToAnchor(), []);

  return <View ref={viewRef} collapsable={false} className={cn('absolute', className)} />;
}
