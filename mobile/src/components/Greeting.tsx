import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '@/hooks/use-user';

import { PageHeading } from './ui/Headings';

export function Greeting({ subtitle }: { subtitle?: string }): ReactNode {
  const { t } = useTranslation();
  const { displayName } = useCurrentUser();
  return <PageHeading title={t('home.greeting', { name: displayName })} subtitle={subtitle} />;
}
