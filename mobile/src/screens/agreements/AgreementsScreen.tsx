import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AgreementResponse, AgreementStatus } from '@/api/schema';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { StatusFilter, type StatusGroup } from '@/components/StatusFilter';
import { StatusPill, VerificationPill } from '@/components/StatusPill';
import { Card } from '@/components/ui/Card';
import { Row, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { UserAvatar } from '@/components/UserAvatar';
import { useAgreements } from '@/hooks/use-agreements';
import { useCurrentUser } from '@/hooks/use-user';
import { CURRENT_AGREEMENT_STATUSES } from '@/lib/agreements';
import { formatPay } from '@/lib/format-pay';
import { formatPartyName } from '@/lib/parties';
import type { ScreenProps } from '@/navigation/types';

const GROUPS = {
  current: { labelKey: 'groups.current', statuses: CURRENT_AGREEMENT_STATUSES },
  past: { labelKey: 'groups.past', statuses: ['ended', 'declined', 'withdrawn', 'superseded'] },
} satisfies Record<string, StatusGroup<AgreementStatus>>;

export function AgreementsScreen({ navigation }: ScreenProps<'Agreements'>): ReactNode {
  const { t } = useTranslation();
  const [groupName, setGroupName] = useState<keyof typeof GROUPS>('current');
  const query = useAgreements({ status: GROUPS[groupName].statuses });
  return (
    <Screen title={t('agreements.title')}>
      <PagedList
        query={query}
        header={
          <StatusFilter
            groups={GROUPS}
            statusCounts={query.data?.statusCounts}
            value={groupName}
            onChange={setGroupName}
          />
        }
        renderItem={(agreement) => (
          <AgreementCard
            agreement={agreement}
            onPress={() => navigation.navigate('Agreement', { agreementId: agreement.id })}
          />
        )}
        emptyState={{
          icon: 'file-text',
          title: t('common.emptyList'),
          message: t('agreements.emptyMessage'),
        }}
      />
    </Screen>
  );
}

function AgreementCard({
  agreement,
  onPress,
}: {
  agreement: AgreementResponse;
  onPress: () => void;
}): ReactNode {
  const user = useCurrentUser();
  const otherParty =
    agreement.homeowner.id === user.id ? agreement.professional : agreement.homeowner;
  return (
    <Card onPress={onPress}>
      <Row gap="md">
        <UserAvatar user={otherParty} />
        <Stack isFlexible>
          <Text variant="cardTitle">{formatPartyName(otherParty)}</Text>
          <Text color="muted">{agreement.jobTitle}</Text>
          {otherParty === agreement.professional && (
            <Row>
              <VerificationPill isVerified={agreement.isProfessionalVerified} />
            </Row>
          )}
        </Stack>
      </Row>
      <Row canWrap justify="space-between">
        <Text variant="sectionTitle">
          {formatPay(agreement.terms.salary, agreement.terms.payPeriod)}
        </Text>
        <StatusPill status={agreement.status} />
      </Row>
    </Card>
  );
}
