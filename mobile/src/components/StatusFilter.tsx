import type { ParseKeys } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getKeys, sumStatusCounts } from '@/lib/collections';

import { FilterChips } from './ui/FilterChips';

export interface StatusGroup<Status> {
  labelKey: ParseKeys;
  statuses: Status[];
}

interface StatusFilterProps<Name extends string> {
  groups: Record<Name, StatusGroup<string>>;
  statusCounts: Record<string, number> | undefined;
  value: Name;
  onChange: (name: Name) => void;
}

export function StatusFilter<Name extends string>({
  groups,
  statusCounts,
  value,
  onChange,
}: StatusFilterProps<Name>): ReactNode {
  const { t } = useTranslation();
  const options = getKeys(groups).map((name) => {
    const { labelKey, statuses }: StatusGroup<string> = groups[name];
    return { value: name, label: t(labelKey), count: sumStatusCounts(statusCounts, statuses) };
  });
  return <FilterChips options={options} value={value} onChange={onChange} />;
}
