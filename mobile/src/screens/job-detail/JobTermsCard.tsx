import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { JobResponse } from '@/api/schema';
import { ScheduleFacts } from '@/components/ScheduleFacts';
import { Card } from '@/components/ui/Card';
import { FactRow } from '@/components/ui/FactRow';
import { formatBudget } from '@/lib/format-pay';

export function JobTermsCard({ job }: { job: JobResponse }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <FactRow
        icon="currency-inr"
        tone="green"
        label={t('terms.salary')}
        text={formatBudget(job)}
      />
      <ScheduleFacts schedule={job.schedule} />
    </Card>
  );
}
