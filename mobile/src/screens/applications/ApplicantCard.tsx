import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ApplicationResponse } from '@/api/schema';
import { ActionButton } from '@/components/ActionButton';
import { AgreementButton } from '@/components/AgreementButton';
import { MessageButton } from '@/components/MessageButton';
import { ProfessionalCard } from '@/components/ProfessionalCard';
import { ApplicationStatusPill, StatusPill } from '@/components/StatusPill';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Pill } from '@/components/ui/Pill';
import { useApplicationAction } from '@/hooks/use-applications';
import { hasOpenOffer, isApplicationActive } from '@/lib/applications';

interface ApplicantProps {
  application: ApplicationResponse;
}

export function ApplicantCard({ application }: ApplicantProps): ReactNode {
  const { t } = useTranslation();
  const { professional, jobId, note, isRead, latestAgreement } = application;
  return (
    <ProfessionalCard
      professional={professional}
      jobId={jobId}
      isHighlighted={!isRead}
      actions={<ApplicantActions application={application} />}
    >
      {note !== '' && <Notice tone="muted" icon="message-circle" message={note} />}
      <Row canWrap>
        <ApplicationStatusPill application={application} />
        {latestAgreement?.status === 'declined' && <StatusPill status="declined" />}
        {!isRead && <Pill tone="amber" label={t('common.new')} />}
      </Row>
    </ProfessionalCard>
  );
}

function ApplicantActions({ application }: ApplicantProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shortlistApplication = useApplicationAction(application.id, 'shortlist');
  const rejectApplication = useApplicationAction(application.id, 'reject');
  const isActive = isApplicationActive(application);
  return (
    <>
      {application.status === 'applied' && (
        <ActionButton
          isCompact
          variant="outline"
          icon="star"
          label={t('applicants.shortlist')}
          mutation={shortlistApplication}
          successMessage={t('applicants.shortlisted')}
        />
      )}
      {isActive && (
        <ActionButton
          isCompact
          variant="outline"
          icon="x"
          label={t('applicants.reject')}
          mutation={rejectApplication}
          confirmation={{
            title: t('applicants.rejectTitle', { name: application.professional.displayName }),
            message: t('applicants.rejectMessage'),
            confirmLabel: t('applicants.reject'),
            isDestructive: true,
          }}
          successMessage={t('applicants.rejected')}
        />
      )}
      <MessageButton isCompact userId={application.professional.id} jobId={application.jobId} />
      <AgreementButton isCompact variant="outline" application={application} />
      {isActive && !hasOpenOffer(application) && (
        <Button
          isCompact
          icon="edit-3"
          label={
            application.draftAgreementId ? t('applicants.continueDraft') : t('applicants.offer')
          }
          onPress={() => navigation.navigate('AgreementEditor', { applicationId: application.id })}
        />
      )}
    </>
  );
}
