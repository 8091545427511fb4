import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AgreementResponse } from '@/api/schema';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';

import { EndAgreementButton } from './EndAgreementButton';

interface SignedActionsProps {
  agreement: AgreementResponse;
  /** The user is this agreement's homeowner and has not switched roles since. */
  canHire: boolean;
}

/** Amend or end an agreement in force; once it has an end date, post the job again. */
export function SignedActions({ agreement, canHire }: SignedActionsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { applicationId, jobId, endDate } = agreement;
  if (endDate !== null) {
    return (
      jobId && (
        <Button
          icon="copy"
          label={t('myJobs.postAgain')}
          onPress={() => navigation.navigate('RepostJob', { jobId })}
        />
      )
    );
  }
  return (
    <Row canWrap>
      <EndAgreementButton agreement={agreement} />
      {canHire && applicationId !== null && (
        <Button
          isCompact
          variant="outline"
          icon="edit-2"
          label={t('amendment.start')}
          onPress={() => navigation.navigate('AgreementEditor', { applicationId })}
        />
      )}
    </Row>
  );
}
