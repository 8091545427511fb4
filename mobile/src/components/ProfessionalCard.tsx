import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ProfessionalResponse } from '@/api/schema';
import { formatPay } from '@/lib/format-pay';

import { ReputationSummary } from './ReputationSummary';
import { VerificationPill } from './StatusPill';
import { Card, type CardProps } from './ui/Card';
import { IconLine } from './ui/IconLine';
import { Row, Stack } from './ui/Layout';
import { Text } from './ui/Text';
import { UserAvatar } from './UserAvatar';

interface ProfessionalCardProps extends Omit<CardProps, 'onPress'> {
  professional: ProfessionalResponse;
  /** The job from which the distance is measured. */
  jobId?: string;
}

export function ProfessionalCard({
  professional,
  jobId,
  children,
  ...cardProps
}: ProfessionalCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { distanceKm, expectedPay } = professional;
  return (
    <Card
      {...cardProps}
      onPress={() =>
        navigation.navigate('ProfessionalProfile', { professionalId: professional.id, jobId })
      }
    >
      <Row gap="md">
        <UserAvatar user={professional} size={52} />
        <Stack isFlexible gap="xs">
          <Text variant="cardTitle">{professional.displayName}</Text>
          <Row>
            <VerificationPill isVerified={professional.isVerified} />
          </Row>
        </Stack>
      </Row>
      <Stack gap="xs">
        {distanceKm !== null && (
          <IconLine icon="navigation" text={t('common.distanceAway', { distance: distanceKm })} />
        )}
        {professional.isComplete && (
          <IconLine
            icon="award"
            text={t('profile.experienceYears', { count: professional.experienceYears })}
          />
        )}
        {expectedPay !== null && (
          <IconLine icon="credit-card" text={formatPay(expectedPay, professional.payPeriod)} />
        )}
      </Stack>
      <ReputationSummary reputation={professional.reputation} maxTagCount={3} />
      {children}
    </Card>
  );
}
