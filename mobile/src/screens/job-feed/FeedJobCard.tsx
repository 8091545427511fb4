import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { FeedJob } from '@/api/schema';
import { JobCard } from '@/components/JobCard';
import { StatusPill } from '@/components/StatusPill';
import { IconLine } from '@/components/ui/IconLine';
import { Row, Stack } from '@/components/ui/Layout';
import { Pill } from '@/components/ui/Pill';
import { formatSkills } from '@/lib/categories';
import { formatShifts, formatWeekdays } from '@/lib/schedule';

export function FeedJobCard({ job, onPress }: { job: FeedJob; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <JobCard job={job} onPress={onPress}>
      <Stack gap="xs">
        {job.skills.length > 0 && <IconLine icon="check" text={formatSkills(job.skills)} />}
        <IconLine icon="map-pin" text={job.areaLabel} />
        <IconLine icon="clock" text={formatShifts(job.schedule.shifts)} />
      </Stack>
      <Row canWrap>
        <Pill
          tone="green"
          icon="navigation"
          label={t('common.distanceAway', { distance: job.distanceKm })}
        />
        <Pill icon="calendar" label={formatWeekdays(job.schedule.days)} />
        {job.applicationStatus && <StatusPill status={job.applicationStatus} />}
      </Row>
    </JobCard>
  );
}
