import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schedule } from '@/api/schema';
import type { InputProps } from '@/components/ui/FormField';

import { ShiftsField } from './ShiftsField';
import { WeekdaysField } from './WeekdaysField';

export function ScheduleField({ value, onChange, error }: InputProps<Schedule>): ReactNode {
  const { t } = useTranslation();
  const hasDays = value.days.length > 0;
  return (
    <>
      <WeekdaysField
        label={t('schedule.days')}
        value={value.days}
        onChange={(days) => onChange({ ...value, days })}
        error={hasDays ? undefined : error}
      />
      <ShiftsField
        value={value.shifts}
        onChange={(shifts) => onChange({ ...value, shifts })}
        error={hasDays ? error : undefined}
      />
    </>
  );
}
