import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PayPeriod } from '@/api/schema';
import { SingleChoiceField } from '@/components/ui/ChoiceFields';
import type { InputProps } from '@/components/ui/FormField';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { PAY_PERIODS } from '@/lib/field-schemas';

export function RupeesField(props: TextFieldProps): ReactNode {
  return <TextField {...props} prefix="₹" keyboardType="number-pad" />;
}

export function PayPeriodField(props: InputProps<PayPeriod>): ReactNode {
  const { t } = useTranslation();
  const options = PAY_PERIODS.map((value) => ({ value, label: t(`payPeriod.${value}`) }));
  return <SingleChoiceField {...props} label={t('payPeriod.label')} options={options} />;
}
