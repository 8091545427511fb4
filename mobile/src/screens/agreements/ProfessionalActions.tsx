import { zodResolver } from '@hookform/resolvers/zod';
import { t as translate } from 'i18next';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { AgreementResponse } from '@/api/schema';
import { ActionButton } from '@/components/ActionButton';
import { ErrorNotice } from '@/components/ErrorNotice';
import { BottomSheet, type SheetProps } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { SingleChoiceField } from '@/components/ui/ChoiceFields';
import { FormField } from '@/components/ui/FormField';
import { TextField } from '@/components/ui/TextField';
import { useAgreementAction, useDeclineAgreement } from '@/hooks/use-agreements';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { DECLINE_REASONS } from '@/lib/agreements';
import { formatDate } from '@/lib/dates';
import { createTextSchema } from '@/lib/field-schemas';
import { formatPay } from '@/lib/format-pay';
import { LIMITS } from '@/lib/limits';

const declineSchema = z.object({
  reason: z.enum(DECLINE_REASONS, { error: () => translate('validation.chooseOne') }),
  note: createTextSchema(LIMITS.noteLength),
});

export function ProfessionalActions({ agreement }: { agreement: AgreementResponse }): ReactNode {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const acceptAgreement = useAgreementAction(agreement.id, 'accept');
  const { salary, payPeriod, startDate } = agreement.terms;
  return (
    <>
      <ActionButton
        icon="edit-3"
        label={t('agreement.accept')}
        mutation={acceptAgreement}
        confirmation={{
          title: t('agreement.signTitle'),
          message: t('agreement.acceptMessage', {
            pay: formatPay(salary, payPeriod),
            date: formatDate(startDate),
          }),
          confirmLabel: t('agreement.signConfirm'),
        }}
        successMessage={agreement.isAmendment ? t('status.accepted') : t('job.stages.hired')}
      />
      <Button
        variant="ghost"
        label={t('agreement.decline')}
        onPress={() => setIsSheetVisible(true)}
      />
      <DeclineSheet
        agreementId={agreement.id}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

function DeclineSheet({
  agreementId,
  ...sheetProps
}: SheetProps & { agreementId: string }): ReactNode {
  const { t } = useTranslation();
  const declineAgreement = useDeclineAgreement(agreementId);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(declineSchema),
    defaultValues: { note: '' },
  });
  useDiscardGuard(formState.dirtyFields.note === true);
  const options = DECLINE_REASONS.map((value) => ({ value, label: t(`declineReasons.${value}`) }));
  return (
    <BottomSheet
      {...sheetProps}
      title={t('agreement.decline')}
      footer={
        <>
          <ErrorNotice error={declineAgreement.error} />
          <Button
            variant="danger"
            label={t('agreement.declineConfirm')}
            isPending={declineAgreement.isPending}
            onPress={handleSubmit((request) => declineAgreement.mutate(request))}
          />
        </>
      }
    >
      <FormField control={control} name="reason">
        {(input) => <SingleChoiceField {...input} label={t('common.reason')} options={options} />}
      </FormField>
      <FormField control={control} name="note">
        {(input) => <TextField {...input} label={t('common.optionalNote')} />}
      </FormField>
    </BottomSheet>
  );
}
