import { t, type TFunction } from 'i18next';

import type { JobSummary, PayPeriod } from '@/api/schema';

/** Uses Indian grouping in every language; Intl.NumberFormat groups by thousands in several. */
export function formatRupees(amount: number): string {
  return `₹${String(amount).replace(/\B(?=(\d{2})*\d{3}$)/g, ',')}`;
}

export function formatPay(amount: number, payPeriod: PayPeriod, translate: TFunction = t): string {
  return translate(`pay.${payPeriod}`, { amount: formatRupees(amount) });
}

export function formatBudget({ budgetMin, budgetMax, payPeriod }: JobSummary): string {
  if (budgetMin === budgetMax) return formatPay(budgetMax, payPeriod);
  return t(`pay.${payPeriod}`, {
    amount: t('common.range', { start: formatRupees(budgetMin), end: formatRupees(budgetMax) }),
  });
}
