import type { LucideIcon } from 'lucide-react-native';

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
  description?: string;
  icon?: LucideIcon;
}

export interface SingleChoiceProps<Value extends string> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}
