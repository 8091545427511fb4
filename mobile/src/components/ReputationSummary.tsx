import { t as translate } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Reputation } from '@/api/schema';

import { IconLine } from './ui/IconLine';
import { Row, Stack } from './ui/Layout';
import { Pill } from './ui/Pill';

const DAYS_PER_MONTH = 30;
const DAYS_PER_YEAR = 365;

function formatServiceLength(dayCount: number): string {
  if (dayCount < DAYS_PER_MONTH) return translate('duration.days', { count: dayCount });
  if (dayCount < 2 * DAYS_PER_YEAR)
    return translate('duration.months', { count: Math.floor(dayCount / DAYS_PER_MONTH) });
  return translate('duration.years', { count: Math.floor(dayCount / DAYS_PER_YEAR) });
}

interface ReputationSummaryProps {
  reputation: Reputation;
  maxTagCount?: number;
}

export function ReputationSummary({ reputation, maxTagCount }: ReputationSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { hireCount, serviceDays, wouldWorkAgainCount, tags } = reputation;
  if (hireCount === 0) return null;
  return (
    <Stack gap="xs">
      <IconLine icon="check-circle" text={t('reputation.hires', { count: hireCount })} />
      {serviceDays > 0 && (
        <IconLine
          icon="calendar"
          text={t('reputation.service', { duration: formatServiceLength(serviceDays) })}
        />
      )}
      {wouldWorkAgainCount > 0 && (
        <IconLine
          icon="thumbs-up"
          text={t('reputation.wouldWorkAgain', { number: wouldWorkAgainCount })}
        />
      )}
      <Row canWrap>
        {tags.slice(0, maxTagCount).map(({ tag, count }) => (
          <Pill key={tag} tone="green" label={`${t(`referenceTags.${tag}`)} · ${count}`} />
        ))}
      </Row>
    </Stack>
  );
}
