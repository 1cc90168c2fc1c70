import { TextInput } from 'react-native';

import type { DatePickerProps } from '@/adapters/date-picker';

export function FakeDatePicker({ onConfirm }: DatePickerProps) {
  return <TextInput aria-label="Date picker" onChangeText={(text) => onConfirm(new Date(text))} />;
}
