import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { JobResponse } from '@/api/schema';
import { Card } from '@/components/ui/Card';
import { FactRow } from '@/components/ui/FactRow';
import { IconLine } from '@/components/ui/IconLine';

export function JobLocationCard({ job }: { job: JobResponse }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <FactRow icon="map-pin" label={t('area.label')} text={job.areaLabel} />
      {job.distanceKm !== null && (
        <FactRow
          icon="navigation"
          label={t('job.distance')}
          text={t('common.distanceAway', { distance: job.distanceKm })}
        />
      )}
      {job.addressLine === null ? (
        <IconLine icon="lock" color="muted" text={t('job.addressHidden')} />
      ) : (
        <FactRow icon="home" tone="green" label={t('job.address')} text={job.addressLine} />
      )}
    </Card>
  );
}
