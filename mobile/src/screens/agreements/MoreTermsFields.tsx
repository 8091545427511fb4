import { useState, type ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { AgreementTerms, JobSummary, Shift } from '@/api/schema';
import { ShiftsField } from '@/components/fields/ShiftsField';
import { SkillsField } from '@/components/fields/SkillsField';
import { Button } from '@/components/ui/Button';
import { SingleChoiceField } from '@/components/ui/ChoiceFields';
import { FormField } from '@/components/ui/FormField';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { calculateDailyHours } from '@/lib/schedule';

import { hasOptionalTerms, type TermsFormValues } from './terms-form';

const PAY_DAYS = [null, 1, 5, 7, 10, 15, 28];
const PERIOD_DAY_COUNTS = [0, 3, 7, 15, 30];

interface MoreTermsFieldsProps {
  form: UseFormReturn<TermsFormValues, unknown, AgreementTerms>;
  job: JobSummary;
  isMonthly: boolean;
}

/** The optional terms of article 7 of ILO Convention 189, collapsed unless one is already set. */
export function MoreTermsFields({ form, job, isMonthly }: MoreTermsFieldsProps): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(() => hasOptionalTerms(form.getValues()));
  const { control, setValue } = form;
  const periodOptions = PERIOD_DAY_COUNTS.map((count) => ({
    value: count,
    label: count ? t('duration.days', { count }) : t('common.none'),
  }));
  const payDayOptions = PAY_DAYS.map((value) => ({
    value,
    label: String(value ?? t('common.none')),
  }));

  function changeShifts(shifts: Shift[]): void {
    setValue('shifts', shifts, { shouldDirty: true, shouldValidate: true });
    const dailyHours = calculateDailyHours(shifts);
    if (dailyHours > 0) setValue('dailyHours', dailyHours);
  }

  if (!isExpanded)
    return (
      <Button
        variant="outline"
        icon="chevron-down"
        label={t('agreementEditor.moreTerms')}
        onPress={() => setIsExpanded(true)}
      />
    );
  return (
    <>
      <FormField control={control} name="duties">
        {(input) => (
          <SkillsField {...input} label={t('terms.duties')} categories={[job.category]} />
        )}
      </FormField>
      <FormField control={control} name="shifts">
        {(input) => (
          <>
            <SwitchRow
              icon="clock"
              label={t('terms.shifts')}
              value={input.value.length > 0}
              onChange={(hasShifts) => changeShifts(hasShifts ? job.schedule.shifts : [])}
            />
            {input.value.length > 0 && <ShiftsField {...input} onChange={changeShifts} />}
          </>
        )}
      </FormField>
      {isMonthly && (
        <FormField control={control} name="payDay">
          {(input) => (
            <SingleChoiceField {...input} label={t('terms.payDay')} options={payDayOptions} />
          )}
        </FormField>
      )}
      <FormField control={control} name="trialDays">
        {(input) => (
          <SingleChoiceField {...input} label={t('terms.trialDays')} options={periodOptions} />
        )}
      </FormField>
      <FormField control={control} name="noticeDays">
        {(input) => (
          <SingleChoiceField {...input} label={t('terms.noticeDays')} options={periodOptions} />
        )}
      </FormField>
      <FormField control={control} name="hasMeals">
        {(input) => <SwitchRow {...input} icon="coffee" label={t('terms.hasMeals')} />}
      </FormField>
      <FormField control={control} name="hasLodging">
        {(input) => <SwitchRow {...input} icon="home" label={t('terms.hasLodging')} />}
      </FormField>
    </>
  );
}
