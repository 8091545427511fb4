import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ApplicationResponse } from '@/api/schema';
import { ActionButton } from '@/components/ActionButton';
import { AgreementButton } from '@/components/AgreementButton';
import { JobCard } from '@/components/JobCard';
import { ApplicationStatusPill } from '@/components/StatusPill';
import { IconLine } from '@/components/ui/IconLine';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useApplicationAction } from '@/hooks/use-applications';
import { hasOpenOffer, isApplicationActive } from '@/lib/applications';
import { formatTimeAgo } from '@/lib/dates';

export function ApplicationCard({ application }: { application: ApplicationResponse }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const withdrawApplication = useApplicationAction(application.id, 'withdraw');
  const isActive = isApplicationActive(application);
  const actions = (isActive || application.latestAgreement) && (
    <>
      {isActive && (
        <ActionButton
          isCompact
          variant="outline"
          icon="x"
          label={t('myApplications.withdraw')}
          mutation={withdrawApplication}
          confirmation={{
            title: t('myApplications.withdrawTitle'),
            message: t('myApplications.withdrawMessage'),
            confirmLabel: t('myApplications.withdraw'),
            isDestructive: true,
          }}
          successMessage={t('myApplications.withdrawn')}
        />
      )}
      <AgreementButton
        isCompact
        variant={hasOpenOffer(application) ? 'primary' : 'outline'}
        application={application}
      />
    </>
  );
  return (
    <JobCard
      job={application.job}
      actions={actions}
      onPress={() => navigation.navigate('JobDetail', { jobId: application.jobId })}
    >
      <IconLine icon="map-pin" text={application.job.areaLabel} />
      <Row canWrap justify="space-between">
        <ApplicationStatusPill application={application} />
        <Text variant="caption" color="muted">
          {formatTimeAgo(application.createdAt)}
        </Text>
      </Row>
    </JobCard>
  );
}
