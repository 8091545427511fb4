import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { PayPeriodField, RupeesField } from '@/components/fields/PayFields';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { SingleChoiceField } from '@/components/ui/ChoiceFields';
import { FormField } from '@/components/ui/FormField';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { FeedFilters } from '@/hooks/use-jobs';
import { useWeek } from '@/hooks/use-week';
import { optionalRupeesSchema, payPeriodSchema } from '@/lib/field-schemas';

const DISTANCES_KM = [1, 2, 3, 5, 10, 20];

const filterSchema = z
  .object({
    minPay: optionalRupeesSchema,
    payPeriod: payPeriodSchema,
    maxDistanceKm: z.number().nullable(),
    fitsMyWeek: z.boolean(),
  })
  .transform(({ payPeriod, ...filters }): FeedFilters =>
    filters.minPay ? { ...filters, payPeriod } : filters,
  );

interface FeedFilterSheetProps {
  filters: FeedFilters;
  radiusKm: number;
  onApply: (filters: FeedFilters) => void;
  onClose: () => void;
}

export function FeedFilterSheet({
  filters,
  radiusKm,
  onApply,
  onClose,
}: FeedFilterSheetProps): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(filterSchema),
    defaultValues: {
      minPay: String(filters.minPay ?? ''),
      payPeriod: filters.payPeriod ?? 'month',
      maxDistanceKm: filters.maxDistanceKm ?? null,
      fitsMyWeek: filters.fitsMyWeek ?? false,
    },
  });
  const hasWork = Boolean(useWeek().data?.items.length);
  const distanceOptions = [...DISTANCES_KM.filter((distance) => distance < radiusKm), null].map(
    (value) => ({ value, label: t('common.distance', { distance: value ?? radiusKm }) }),
  );
  return (
    <BottomSheet
      isVisible
      title={t('feed.filters')}
      onClose={onClose}
      footer={
        <>
          <Button label={t('feed.showJobs')} onPress={handleSubmit(onApply)} />
          <Button variant="ghost" label={t('feed.clearFilters')} onPress={() => onApply({})} />
        </>
      }
    >
      {hasWork && (
        <FormField control={control} name="fitsMyWeek">
          {(input) => <SwitchRow {...input} icon="calendar" label={t('feed.fitsMyWeek')} />}
        </FormField>
      )}
      <FormField control={control} name="maxDistanceKm">
        {(input) => (
          <SingleChoiceField {...input} label={t('feed.maxDistance')} options={distanceOptions} />
        )}
      </FormField>
      <FormField control={control} name="minPay">
        {(input) => <RupeesField {...input} label={t('jobEditor.budgetMin')} />}
      </FormField>
      <FormField control={control} name="payPeriod">
        {(input) => <PayPeriodField {...input} />}
      </FormField>
    </BottomSheet>
  );
}
