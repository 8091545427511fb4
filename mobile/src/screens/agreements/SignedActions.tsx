import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AgreementResponse } from '@/api/schema';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';

import { EndAgreementButton } from './EndAgreementButton';

interface SignedActionsProps {
  agreement: AgreementResponse;
  canAmend: boolean;
}

/** Amends or ends a signed agreement that has no end date. */
export function SignedActions({ agreement, canAmend }: SignedActionsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { applicationId } = agreement;
  return (
    <Row canWrap>
      <EndAgreementButton agreement={agreement} />
      {canAmend && applicationId !== null && (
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
