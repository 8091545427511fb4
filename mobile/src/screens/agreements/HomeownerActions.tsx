import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AgreementResponse, ApplicationResponse } from '@/api/schema';
import { ActionButton } from '@/components/ActionButton';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { useAgreementAction, useDeleteDraft } from '@/hooks/use-agreements';
import { useApplication } from '@/hooks/use-applications';
import { isApplicationActive } from '@/lib/applications';

function canReviseAgreement(
  agreement: AgreementResponse,
  application: ApplicationResponse,
): boolean {
  if (agreement.isAmendment) return application.latestAgreement?.status !== 'ended';
  return isApplicationActive(application);
}

export function HomeownerActions({ agreement }: { agreement: AgreementResponse }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const withdrawAgreement = useAgreementAction(agreement.id, 'withdraw');
  const deleteDraft = useDeleteDraft(agreement.id);
  const { applicationId, status } = agreement;
  const { data: application } = useApplication(applicationId);
  return (
    <Row canWrap>
      {status === 'draft' && (
        <ActionButton
          isCompact
          variant="outline"
          icon="trash-2"
          label={t('common.delete')}
          mutation={deleteDraft}
          confirmation={{
            title: t('agreement.deleteDraftTitle'),
            message: t('discard.message'),
            confirmLabel: t('common.delete'),
            isDestructive: true,
          }}
          onSuccess={navigation.goBack}
        />
      )}
      {status === 'sent' && (
        <ActionButton
          isCompact
          variant="outline"
          icon="x"
          label={t('myApplications.withdraw')}
          mutation={withdrawAgreement}
          confirmation={{
            title: t('agreement.withdrawTitle'),
            message: t('agreement.withdrawMessage'),
            confirmLabel: t('myApplications.withdraw'),
            isDestructive: true,
          }}
          successMessage={t('agreement.withdrawn')}
        />
      )}
      {applicationId !== null && (
        <Button
          isCompact
          icon="edit-2"
          label={t('agreement.change')}
          isDisabled={application && !canReviseAgreement(agreement, application)}
          onPress={() => navigation.navigate('AgreementEditor', { applicationId })}
        />
      )}
    </Row>
  );
}
