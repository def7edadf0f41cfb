import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

export interface ChoiceOption<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: LucideIcon;
  leading?: ReactNode;
}

/** The props of every control that selects one of several options. */
export interface ChoiceProps<Value> {
  label: string;
  options: readonly ChoiceOption<Value>[];
  value: Value | null | undefined;
  onChange: (value: NoInfer<Value>) => void;
}
