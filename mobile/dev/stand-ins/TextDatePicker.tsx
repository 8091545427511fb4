import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { TextInput } from 'react-native';

import type { DatePickerProps } from '@/services/DatePicker';

const ISO_DATE = /^\d{4}-\d{2}-\d{2}$/;

/** Selects the date that is typed as `YYYY-MM-DD`. */
export function TextDatePicker({ onSelect }: DatePickerProps): ReactNode {
  function handleText(text: string): void {
    if (ISO_DATE.test(text)) onSelect(parseISO(text));
  }
  return <TextInput aria-label="Date picker" placeholder="YYYY-MM-DD" onChangeText={handleText} />;
}
