import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schedule } from '@/api/schema';
import { formatShifts, formatWeekdays } from '@/lib/schedule';

import { FactRow } from './ui/FactRow';

export function ScheduleFacts({ schedule }: { schedule: Schedule }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <FactRow
        icon="calendar"
        tone="purple"
        label={t('schedule.days')}
        text={formatWeekdays(schedule.days)}
      />
      <FactRow
        icon="clock"
        tone="purple"
        label={t('schedule.hours')}
        text={formatShifts(schedule.shifts)}
      />
    </>
  );
}
