import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useClashes } from '@/hooks/use-week';
import { formatPartyName } from '@/lib/parties';

import { Notice } from './ui/Notice';

export function ClashNotice({
  resource,
  id,
}: {
  resource: 'jobs' | 'agreements';
  id: string;
}): ReactNode {
  const { t } = useTranslation();
  const names = useClashes(resource, id).map(({ homeowner }) => formatPartyName(homeowner));
  if (names.length === 0) return null;
  return (
    <Notice
      tone="amber"
      icon="alert-triangle"
      message={t('week.clash', { name: names.join(t('common.listSeparator')) })}
    />
  );
}
