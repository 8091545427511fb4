import DateTimePicker from '@react-native-community/datetimepicker';
import { use, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { ColorSchemeContext } from '@/theme';

export interface DatePickerProps {
  value: Date;
  minimumDate: Date;
  onSelect: (date: Date) => void;
  onDismiss: () => void;
}

/** While mounted, shows a dialog on Android and an inline calendar on iOS. */
export function DatePicker({
  value,
  minimumDate,
  onSelect,
  onDismiss,
}: DatePickerProps): ReactNode {
  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      themeVariant={use(ColorSchemeContext)}
      value={value}
      minimumDate={minimumDate}
      onValueChange={(_, date) => onSelect(date)}
      onDismiss={onDismiss}
    />
  );
}
