import DateTimePicker from '@react-native-community/datetimepicker';
import { use, useState, type ReactNode } from 'react';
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
  // On Android, a changed callback reopens the dialog, which resets the selected day.
  const [handlers] = useState({
    onValueChange: (_: unknown, date: Date) => onSelect(date),
    onDismiss,
  });
  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      themeVariant={use(ColorSchemeContext)}
      value={value}
      minimumDate={minimumDate}
      {...handlers}
    />
  );
}
