import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Field } from '@/components/ui/Field';
import type { InputProps } from '@/components/ui/FormField';
import { Row } from '@/components/ui/Layout';
import { Selectable } from '@/components/ui/Selectable';
import { Text } from '@/components/ui/Text';
import { toggleItem } from '@/lib/collections';
import { formatWeekday, ISO_WEEKDAYS } from '@/lib/schedule';

export function WeekdaysField({
  label,
  value,
  onChange,
  error,
}: InputProps<number[]> & { label: string }): ReactNode {
  return (
    <Field label={label} error={error}>
      <Row canWrap role="group" aria-label={label} style={styles.row}>
        {ISO_WEEKDAYS.map((day) => (
          <Selectable
            key={day}
            role="checkbox"
            label={formatWeekday(day)}
            isSelected={value.includes(day)}
            onPress={() => onChange(toggleItem(value, day).sort())}
            style={styles.tile}
          >
            <Text variant="pill" color={value.includes(day) ? 'onFill' : 'default'}>
              {formatWeekday(day)}
            </Text>
          </Selectable>
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  // With this gap, seven 44 dp tiles fit one row of a 360 dp screen.
  row: { gap: 3 },
  tile: { minHeight: 52, maxWidth: '33%', flexGrow: 1, paddingHorizontal: 3 },
});
