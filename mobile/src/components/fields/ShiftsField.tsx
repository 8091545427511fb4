import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Shift } from '@/api/schema';
import { Button } from '@/components/ui/Button';
import { SingleChoiceField } from '@/components/ui/ChoiceFields';
import { FieldError } from '@/components/ui/Field';
import type { InputProps } from '@/components/ui/FormField';
import type { IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Row, Stack } from '@/components/ui/Layout';
import { getKeys } from '@/lib/collections';
import { LIMITS } from '@/lib/limits';
import { DEFAULT_SCHEDULE, formatShifts } from '@/lib/schedule';

import { HourField } from './HourField';

const MORNING_SHIFT = { startHour: 7, endHour: 9 };
const EVENING_SHIFT = { startHour: 18, endHour: 20 };

const PRESETS = {
  morning: { icon: 'sunrise', shifts: [MORNING_SHIFT] },
  twiceDaily: { icon: 'repeat', shifts: [MORNING_SHIFT, EVENING_SHIFT] },
  fullDay: { icon: 'sun', shifts: DEFAULT_SCHEDULE.shifts },
  night: { icon: 'moon', shifts: [{ startHour: 22, endHour: 6 }] },
  liveIn: { icon: 'home', shifts: [{ startHour: 0, endHour: 24 }] },
} satisfies Record<string, { icon: IconName; shifts: Shift[] }>;

export function ShiftsField({ value: shifts, onChange, error }: InputProps<Shift[]>): ReactNode {
  const { t } = useTranslation();
  const presetNames = getKeys(PRESETS);

  function updateShift(shiftIndex: number, changes: Partial<Shift>): void {
    onChange(
      shifts.map((shift, index) => (index === shiftIndex ? { ...shift, ...changes } : shift)),
    );
  }

  return (
    <Stack gap="md">
      <SingleChoiceField
        label={t('schedule.hours')}
        options={presetNames.map((name) => ({
          value: name,
          label: t(`schedule.presets.${name}`),
          icon: PRESETS[name].icon,
        }))}
        value={presetNames.find(
          (name) => formatShifts(PRESETS[name].shifts) === formatShifts(shifts),
        )}
        onChange={(name) => onChange(PRESETS[name].shifts)}
      />
      {shifts.map((shift, shiftIndex) => (
        <Row key={shiftIndex} align="flex-end">
          <HourField
            label={t('schedule.from')}
            value={shift.startHour}
            onChange={(startHour) => updateShift(shiftIndex, { startHour })}
          />
          <HourField
            label={t('schedule.to')}
            value={shift.endHour}
            onChange={(hour) => updateShift(shiftIndex, { endHour: hour === 0 ? 24 : hour })}
          />
          {shifts.length > 1 && (
            <IconButton
              icon="trash-2"
              label={t('schedule.removeShift')}
              onPress={() => onChange(shifts.filter((_, index) => index !== shiftIndex))}
            />
          )}
        </Row>
      ))}
      <FieldError message={error} />
      {shifts.length < LIMITS.shiftCount.max && (
        <Button
          variant="ghost"
          icon="plus"
          label={t('schedule.addShift')}
          onPress={() => onChange([...shifts, EVENING_SHIFT])}
        />
      )}
    </Stack>
  );
}
