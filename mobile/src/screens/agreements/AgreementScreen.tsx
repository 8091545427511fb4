import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AgreementResponse } from '@/api/schema';
import { ActionButton } from '@/components/ActionButton';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { StatusPill } from '@/components/StatusPill';
import { Card } from '@/components/ui/Card';
import { Row, Stack } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { useAgreement } from '@/hooks/use-agreements';
import { useShareAgreement } from '@/hooks/use-share-agreement';
import { useCurrentUser } from '@/hooks/use-user';
import { formatDeclineReason } from '@/lib/agreements';
import { formatRupees } from '@/lib/format-pay';
import type { ScreenProps } from '@/navigation/types';

import { AgreementLinks } from './AgreementLinks';
import { AgreementPaper } from './AgreementPaper';
import { HomeownerActions } from './HomeownerActions';
import { ProfessionalActions } from './ProfessionalActions';

export function AgreementScreen({ route }: ScreenProps<'Agreement'>): ReactNode {
  const { t } = useTranslation();
  const query = useAgreement(route.params.agreementId);
  const user = useCurrentUser();
  return (
    <Screen title={t('agreement.title')}>
      <QueryView query={query}>
        {(agreement) => (
          <ScrollBody key={agreement.id} footer={renderActions(agreement, user.id)}>
            <AgreementSummary agreement={agreement} />
            <AgreementPaper agreement={agreement} />
            {agreement.status !== 'draft' && <ShareButton agreement={agreement} />}
            <AgreementLinks agreement={agreement} />
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}

function renderActions(agreement: AgreementResponse, userId: string): ReactNode {
  if (agreement.professional.id === userId)
    return agreement.status === 'sent' && <ProfessionalActions agreement={agreement} />;
  return (
    ['draft', 'sent', 'declined'].includes(agreement.status) && (
      <HomeownerActions agreement={agreement} />
    )
  );
}

function ShareButton({ agreement }: { agreement: AgreementResponse }): ReactNode {
  const { t } = useTranslation();
  const shareAgreement = useShareAgreement(agreement);
  return (
    <ActionButton
      variant="outline"
      icon="share-2"
      label={t('agreement.share')}
      mutation={shareAgreement}
    />
  );
}

function AgreementSummary({ agreement }: { agreement: AgreementResponse }): ReactNode {
  const { t } = useTranslation();
  const { status, version, terms } = agreement;
  return (
    <Card>
      <Row canWrap justify="center">
        <StatusPill status={status} />
        {version !== null && <Pill label={t('agreement.version', { version })} />}
      </Row>
      <Stack accessible>
        <Text variant="amount" isCentered>
          {formatRupees(terms.salary)}
        </Text>
        <Text color="muted" isCentered>
          {t(`payPeriod.${terms.payPeriod}`)}
        </Text>
      </Stack>
      {status === 'declined' && (
        <Notice tone="amber" icon="message-circle" message={formatDeclineReason(agreement)} />
      )}
      {status === 'superseded' && <Notice message={t('agreement.supersededNotice')} />}
    </Card>
  );
}
