import type { ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { AgreementTerms, JobSummary } from '@/api/schema';
import { DateField } from '@/components/fields/DateField';
import { PayPeriodField, RupeesField } from '@/components/fields/PayFields';
import { WeekdaysField } from '@/components/fields/WeekdaysField';
import { FormField } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
import { StepperField } from '@/components/ui/StepperField';
import { TextField } from '@/components/ui/TextField';
import { listWorkloadWarnings } from '@/lib/agreements';
import { LIMITS } from '@/lib/limits';

import { MoreTermsFields } from './MoreTermsFields';
import type { TermsFormValues } from './terms-form';

interface TermsFieldsProps {
  form: UseFormReturn<TermsFormValues, unknown, AgreementTerms>;
  job: JobSummary;
}

export function TermsFields({ form, job }: TermsFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { control, getValues, setValue } = form;
  const [payPeriod, workingDays, dailyHours, weeklyOffs] = useWatch({
    control,
    name: ['payPeriod', 'workingDays', 'dailyHours', 'weeklyOffs'],
  });

  /** Sets one list of days and removes them from the other, so that the two stay disjoint. */
  function changeDays(name: 'workingDays' | 'weeklyOffs', days: number[]): void {
    const otherName = name === 'workingDays' ? 'weeklyOffs' : 'workingDays';
    const options = { shouldDirty: true, shouldValidate: true };
    setValue(name, days, options);
    setValue(
      otherName,
      getValues(otherName).filter((day) => !days.includes(day)),
      options,
    );
  }

  return (
    <>
      <FormField control={control} name="salary">
        {(input) => <RupeesField {...input} label={t('terms.salary')} />}
      </FormField>
      <FormField control={control} name="payPeriod">
        {(input) => <PayPeriodField {...input} />}
      </FormField>
      <FormField control={control} name="startDate">
        {(input) => <DateField {...input} label={t('terms.startDate')} />}
      </FormField>
      <FormField control={control} name="workingDays">
        {(input) => (
          <WeekdaysField
            {...input}
            label={t('terms.workingDays')}
            onChange={(days) => changeDays('workingDays', days)}
          />
        )}
      </FormField>
      <FormField control={control} name="dailyHours">
        {(input) => (
          <StepperField
            {...input}
            label={t('terms.dailyHours')}
            range={LIMITS.dailyHours}
            step={0.5}
            valueText={t('duration.hours', { count: input.value })}
          />
        )}
      </FormField>
      {payPeriod !== 'visit' && (
        <>
          <FormField control={control} name="weeklyOffs">
            {(input) => (
              <WeekdaysField
                {...input}
                label={t('terms.weeklyOffs')}
                onChange={(days) => changeDays('weeklyOffs', days)}
              />
            )}
          </FormField>
          {listWorkloadWarnings({ payPeriod, workingDays, dailyHours, weeklyOffs }).map(
            (warning) => (
              <Notice key={warning} tone="amber" icon="alert-triangle" message={warning} />
            ),
          )}
          <FormField control={control} name="paidHolidaysPerYear">
            {(input) => (
              <StepperField
                {...input}
                label={t('terms.paidHolidaysPerYear')}
                range={LIMITS.paidHolidays}
                valueText={t('duration.days', { count: input.value })}
              />
            )}
          </FormField>
        </>
      )}
      <FormField control={control} name="specialTerms">
        {(input) => (
          <TextField
            {...input}
            multiline
            label={t('terms.specialTerms')}
            placeholder={t('agreementEditor.specialTermsPlaceholder')}
          />
        )}
      </FormField>
      <MoreTermsFields form={form} job={job} isMonthly={payPeriod === 'month'} />
    </>
  );
}
