import type { ReactNode } from 'react';

import type { ColorScheme } from '@/lib/theme';

/** The picker opens when it mounts. Its owner unmounts it in `onConfirm` and `onCancel`. */
export interface DatePickerProps {
  mode: 'date' | 'datetime';
  initialValue: Date;
  /** The IANA zone in which the picker shows and reads wall-clock time. */
  timeZone: string;
  colorScheme: ColorScheme;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
  /** Wraps an inline picker in the app's sheet. A picker with its own dialog does not call it. */
  renderSheet: (picker: ReactNode, onDone: () => void) => ReactNode;
}
