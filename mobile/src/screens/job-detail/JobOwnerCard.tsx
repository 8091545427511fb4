import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { JobResponse } from '@/api/schema';
import { ReputationSummary } from '@/components/ReputationSummary';
import { Card } from '@/components/ui/Card';
import { Row, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { UserAvatar } from '@/components/UserAvatar';
import { formatTimestampDate } from '@/lib/dates';
import { formatPartyName } from '@/lib/parties';

export function JobOwnerCard({ job }: { job: JobResponse }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <Row gap="md">
        <UserAvatar user={job.owner} size={40} />
        <Stack isFlexible>
          <Text variant="bodyStrong">{formatPartyName(job.owner)}</Text>
          <Text variant="caption" color="muted">
            {t('job.postedOn', { date: formatTimestampDate(job.createdAt) })}
          </Text>
        </Stack>
      </Row>
      <ReputationSummary reputation={job.ownerReputation} />
    </Card>
  );
}
