import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ProfessionalResponse } from '@/api/schema';
import { ScheduleFacts } from '@/components/ScheduleFacts';
import { Card } from '@/components/ui/Card';
import { FactRow } from '@/components/ui/FactRow';
import { Notice } from '@/components/ui/Notice';
import { formatPay } from '@/lib/format-pay';

export function ProfessionalFacts({
  professional,
}: {
  professional: ProfessionalResponse;
}): ReactNode {
  const { t } = useTranslation();
  const { availability, distanceKm, expectedPay, spokenLanguages } = professional;
  if (availability === null || expectedPay === null)
    return <Notice message={t('profile.incomplete')} />;
  const languageNames = spokenLanguages.map((language) => t(`languages.${language}`));
  return (
    <Card>
      <FactRow
        icon="currency-inr"
        tone="green"
        label={t('profile.expectedPay')}
        text={formatPay(expectedPay, professional.payPeriod)}
      />
      <FactRow
        icon="award"
        tone="amber"
        label={t('profile.experience')}
        text={t('duration.years', { count: professional.experienceYears })}
      />
      {distanceKm !== null && (
        <FactRow
          icon="navigation"
          label={t('job.distance')}
          text={t('common.distanceAway', { distance: distanceKm })}
        />
      )}
      <FactRow
        icon="compass"
        label={t('profile.radius')}
        text={t('common.distance', { distance: professional.radiusKm })}
      />
      <ScheduleFacts schedule={availability} />
      {languageNames.length > 0 && (
        <FactRow
          icon="globe"
          label={t('profile.languages')}
          text={languageNames.join(t('common.listSeparator'))}
        />
      )}
    </Card>
  );
}
