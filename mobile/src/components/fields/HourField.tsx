import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { Chip } from '@/components/ui/Chip';
import type { InputProps } from '@/components/ui/FormField';
import { Row, Stack } from '@/components/ui/Layout';
import { SelectField } from '@/components/ui/SelectField';
import { formatHour } from '@/lib/dates';
import { HALF_HOURS } from '@/lib/schedule';

const FIRST_LISTED_HOUR = 6;
const HOUR_OPTIONS = HALF_HOURS.map((hour) => (hour + FIRST_LISTED_HOUR) % 24);

export function HourField({
  label,
  value,
  onChange,
}: InputProps<number> & { label: string }): ReactNode {
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function selectHour(hour: number): void {
    setIsSheetVisible(false);
    onChange(hour);
  }

  return (
    <Stack isFlexible>
      <SelectField
        label={label}
        valueText={formatHour(value)}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        isVisible={isSheetVisible}
        title={label}
        onClose={() => setIsSheetVisible(false)}
      >
        <Row canWrap role="radiogroup">
          {HOUR_OPTIONS.map((hour) => (
            <Chip
              key={hour}
              role="radio"
              label={formatHour(hour)}
              isSelected={hour === value % 24}
              onPress={() => selectHour(hour)}
              style={styles.option}
            />
          ))}
        </Row>
      </BottomSheet>
    </Stack>
  );
}

const styles = StyleSheet.create({ option: { minWidth: '30%', flexGrow: 1 } });
