import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { JobSummary } from '@/api/schema';
import { formatBudget } from '@/lib/format-pay';

import { CATEGORY_ICONS } from './category-icons';
import { Card, type CardProps } from './ui/Card';
import { IconTile } from './ui/IconTile';
import { Row, Stack } from './ui/Layout';
import { Text } from './ui/Text';

/** A job's category, title and pay, followed by the lines that the list adds. */
export function JobCard({
  job,
  children,
  ...cardProps
}: CardProps & { job: JobSummary }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card {...cardProps}>
      <Row gap="md">
        <IconTile icon={CATEGORY_ICONS[job.category]} size={44} />
        <Stack isFlexible>
          <Text variant="caption" color="muted">
            {t(`categories.${job.category}`)}
          </Text>
          <Text variant="cardTitle">{job.title}</Text>
        </Stack>
      </Row>
      <Text variant="sectionTitle">{formatBudget(job)}</Text>
      {children}
    </Card>
  );
}
