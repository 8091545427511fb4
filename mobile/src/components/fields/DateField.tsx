import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactNode } from 'react';

import type { InputProps } from '@/components/ui/FormField';
import { SelectField } from '@/components/ui/SelectField';
import { convertToIsoDate, formatDate, getTodayInIndia } from '@/lib/dates';
import { useServices } from '@/providers/services-context';

/** Picks a `YYYY-MM-DD` date, today or later. */
export function DateField({
  label,
  value,
  onChange,
  error,
}: InputProps<string> & { label: string }): ReactNode {
  const { DatePicker } = useServices();
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  function selectDate(date: Date): void {
    setIsPickerVisible(false);
    onChange(convertToIsoDate(date));
  }

  return (
    <>
      <SelectField
        label={label}
        error={error}
        icon="calendar"
        valueText={formatDate(value)}
        onPress={() => setIsPickerVisible(!isPickerVisible)}
      />
      {isPickerVisible && (
        <DatePicker
          value={parseISO(value)}
          minimumDate={parseISO(getTodayInIndia())}
          onSelect={selectDate}
          onDismiss={() => setIsPickerVisible(false)}
        />
      )}
    </>
  );
}
