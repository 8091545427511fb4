import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';

import type { AgreementTerms, ApplicationResponse } from '@/api/schema';
import { VerificationPill } from '@/components/StatusPill';
import { Row, Stack } from '@/components/ui/Layout';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { UserAvatar } from '@/components/UserAvatar';
import { rupeesSchema } from '@/lib/field-schemas';
import { formatPay } from '@/lib/format-pay';

import type { TermsFormValues } from './terms-form';

interface OfferHeadingProps {
  application: ApplicationResponse;
  control: Control<TermsFormValues, unknown, AgreementTerms>;
}

/** Names the offer's recipient, and shows the pay as the app reads it while it is typed. */
export function OfferHeading({ application, control }: OfferHeadingProps): ReactNode {
  const [salaryText, payPeriod] = useWatch({ control, name: ['salary', 'payPeriod'] });
  const salary = rupeesSchema.safeParse(salaryText).data;
  return (
    <Row gap="md">
      <UserAvatar user={application.professional} />
      <Stack isFlexible>
        <Text variant="cardTitle">{application.professional.displayName}</Text>
        <Row canWrap gap="xs">
          <VerificationPill isVerified={application.professional.isVerified} />
          <Pill tone="blue" label={formatPay(salary ?? 0, payPeriod)} />
        </Row>
      </Stack>
    </Row>
  );
}
