import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MessageButton } from '@/components/MessageButton';
import { QueryView } from '@/components/QueryView';
import { ReportButton } from '@/components/ReportButton';
import { ReputationSummary } from '@/components/ReputationSummary';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { SkillPills } from '@/components/SkillPills';
import { VerificationPill } from '@/components/StatusPill';
import { Row, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { UserAvatar } from '@/components/UserAvatar';
import { useProfessional } from '@/hooks/use-professionals';
import { useCurrentUser } from '@/hooks/use-user';
import { formatCategories } from '@/lib/categories';
import type { ScreenProps } from '@/navigation/types';

import { InviteButton } from './InviteButton';
import { ProfessionalFacts } from './ProfessionalFacts';

export function ProfessionalProfileScreen({
  route,
}: ScreenProps<'ProfessionalProfile'>): ReactNode {
  const { t } = useTranslation();
  const query = useProfessional(route.params.professionalId, route.params.jobId);
  const isHomeowner = useCurrentUser().role === 'homeowner';
  return (
    <Screen title={t('profile.title')}>
      <QueryView query={query}>
        {(professional) => (
          <ScrollBody
            footer={
              isHomeowner && (
                <>
                  <InviteButton professional={professional} />
                  <MessageButton userId={professional.id} jobId={route.params.jobId} />
                </>
              )
            }
          >
            <Row gap="lg">
              <UserAvatar user={professional} size={80} />
              <Stack isFlexible gap="xs">
                <Text variant="pageTitle" role="heading">
                  {professional.displayName}
                </Text>
                <Text color="muted">{formatCategories(professional.categories)}</Text>
                <Row>
                  <VerificationPill isVerified={professional.isVerified} />
                </Row>
              </Stack>
            </Row>
            <Text variant="caption" color="muted">
              {professional.isVerified
                ? t('profile.verifiedExplanation')
                : t('profile.notVerifiedExplanation')}
            </Text>
            <ReputationSummary reputation={professional.reputation} />
            <SkillPills skills={professional.skills} />
            <ProfessionalFacts professional={professional} />
            <ReportButton label={t('report.profile')} user={professional} />
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
