import { zodResolver } from '@hookform/resolvers/zod';
import { t as translate } from 'i18next';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { AgreementResponse, EndReason, EndRequest } from '@/api/schema';
import { ErrorNotice } from '@/components/ErrorNotice';
import { DateField } from '@/components/fields/DateField';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { SingleChoiceField } from '@/components/ui/ChoiceFields';
import { FormField } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
import { useEndAgreement } from '@/hooks/use-agreements';
import { getDateInIndia } from '@/lib/dates';

const END_REASONS = [
  'work_done',
  'no_longer_needed',
  'moving',
  'pay',
  'hours',
  'personal',
  'other',
] as const satisfies EndReason[];

const endingSchema = z.object({
  endDate: z.string(),
  reason: z.enum(END_REASONS, { error: () => translate('validation.chooseOne') }),
});

/** Sets the last day of a signed agreement, or brings a scheduled one forward. */
export function EndAgreementButton({ agreement }: { agreement: AgreementResponse }): ReactNode {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const endAgreement = useEndAgreement(agreement.id);
  const { payPeriod, noticeDays = 0 } = agreement.terms;
  const isVisit = payPeriod === 'visit';
  const label = isVisit ? t('ending.markDone') : t('ending.end');
  const { control, handleSubmit } = useForm<EndRequest>({
    resolver: zodResolver(endingSchema),
    defaultValues: {
      endDate: getDateInIndia(agreement.endDate === null ? noticeDays : 0),
      reason: isVisit ? 'work_done' : undefined,
    },
  });
  return (
    <>
      <Button
        isCompact
        variant={isVisit ? 'primary' : 'outline'}
        icon={isVisit ? 'check' : 'x-circle'}
        label={label}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        isVisible={isSheetVisible}
        title={label}
        onClose={() => setIsSheetVisible(false)}
        footer={
          <>
            <ErrorNotice error={endAgreement.error} />
            <Button
              variant={isVisit ? 'primary' : 'danger'}
              label={t('common.confirm')}
              isPending={endAgreement.isPending}
              onPress={handleSubmit((request) =>
                endAgreement.mutate(request, { onSuccess: () => setIsSheetVisible(false) }),
              )}
            />
          </>
        }
      >
        {noticeDays > 0 && (
          <Notice
            message={t('ending.notice', { duration: t('duration.days', { count: noticeDays }) })}
          />
        )}
        <FormField control={control} name="endDate">
          {(input) => <DateField {...input} label={t('ending.lastDay')} />}
        </FormField>
        <FormField control={control} name="reason">
          {(input) => (
            <SingleChoiceField
              {...input}
              label={t('common.reason')}
              hint={t('common.cannotUndo')}
              options={END_REASONS.map((value) => ({ value, label: t(`endReasons.${value}`) }))}
            />
          )}
        </FormField>
      </BottomSheet>
    </>
  );
}
