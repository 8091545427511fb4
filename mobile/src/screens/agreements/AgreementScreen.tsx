import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AgreementResponse, UserResponse } from '@/api/schema';
import { ActionButton } from '@/components/ActionButton';
import { ClashNotice } from '@/components/ClashNotice';
import { ListenButton } from '@/components/ListenButton';
import { QueryView } from '@/components/QueryView';
import { RepostButton } from '@/components/RepostButton';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { StatusPill } from '@/components/StatusPill';
import { Card } from '@/components/ui/Card';
import { FactRow } from '@/components/ui/FactRow';
import { Row, Stack } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { useAgreement } from '@/hooks/use-agreements';
import { useShareAgreement } from '@/hooks/use-share-agreement';
import { useCurrentUser } from '@/hooks/use-user';
import { formatDeclineReason } from '@/lib/agreements';
import { formatDate } from '@/lib/dates';
import { formatRupees } from '@/lib/format-pay';
import { buildAgreementSpeech } from '@/lib/spoken-text';
import type { ScreenProps } from '@/navigation/types';

import { AgreementLinks } from './AgreementLinks';
import { AgreementPaper } from './AgreementPaper';
import { AmendButton } from './AmendButton';
import { AmendmentChanges } from './AmendmentChanges';
import { EndAgreementButton } from './EndAgreementButton';
import { HomeownerActions } from './HomeownerActions';
import { ProfessionalActions } from './ProfessionalActions';
import { ReferenceCard } from './ReferenceCard';

export function AgreementScreen({ route }: ScreenProps<'Agreement'>): ReactNode {
  const { t } = useTranslation();
  const query = useAgreement(route.params.agreementId);
  const user = useCurrentUser();
  return (
    <Screen
      title={t('agreement.title')}
      headerEnd={query.data && <ListenButton text={buildAgreementSpeech(query.data)} />}
    >
      <QueryView query={query}>
        {(agreement) => (
          <ScrollBody key={agreement.id} footer={renderActions(agreement, user)}>
            <AgreementSummary agreement={agreement} />
            {agreement.status === 'sent' && <OfferNotices agreement={agreement} />}
            {isSigned(agreement) && <ReferenceCard agreementId={agreement.id} />}
            <AgreementPaper agreement={agreement} />
            {agreement.status !== 'draft' && <ShareButton agreement={agreement} />}
            <AgreementLinks agreement={agreement} />
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}

function isSigned({ status }: AgreementResponse): boolean {
  return status === 'accepted' || status === 'ended';
}

function renderActions(agreement: AgreementResponse, user: UserResponse): ReactNode {
  const { status, endDate, jobId } = agreement;
  const isEmployer = agreement.homeowner.id === user.id;
  const repostButton = isEmployer && user.role === 'homeowner' && jobId !== null && (
    <RepostButton isCompact={status === 'accepted'} jobId={jobId} />
  );
  if (status === 'ended') return repostButton;
  if (status === 'accepted')
    return (
      <Row canWrap>
        <EndAgreementButton key={endDate} agreement={agreement} />
        {endDate === null ? isEmployer && <AmendButton agreement={agreement} /> : repostButton}
      </Row>
    );
  if (!isEmployer) return status === 'sent' && <ProfessionalActions agreement={agreement} />;
  return (
    ['draft', 'sent', 'declined'].includes(status) && <HomeownerActions agreement={agreement} />
  );
}

function OfferNotices({ agreement }: { agreement: AgreementResponse }): ReactNode {
  const { id, applicationId, isAmendment, professional, terms } = agreement;
  const isRecipient = useCurrentUser().id === professional.id;
  return (
    <>
      {isRecipient && <ClashNotice resource="agreements" id={id} />}
      {isAmendment && applicationId !== null && (
        <AmendmentChanges applicationId={applicationId} terms={terms} />
      )}
    </>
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
  const { status, version, terms, endDate, endReason, applicationId } = agreement;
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
      {status === 'superseded' && applicationId !== null && (
        <Notice message={t('agreement.supersededNotice')} />
      )}
      {endDate !== null && endReason !== null && (
        <FactRow
          icon="calendar"
          tone="amber"
          label={t('ending.lastDay')}
          text={`${formatDate(endDate)}\n${t(`endReasons.${endReason}`)}`}
        />
      )}
    </Card>
  );
}
