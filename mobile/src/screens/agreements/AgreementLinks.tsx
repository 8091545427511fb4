import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AgreementResponse } from '@/api/schema';
import { CATEGORY_ICONS } from '@/components/category-icons';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useAgreements } from '@/hooks/use-agreements';

/** Links to the agreement's job and to its other versions. */
export function AgreementLinks({ agreement }: { agreement: AgreementResponse }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, jobId, applicationId } = agreement;
  if (!jobId || !applicationId) return null;
  return (
    <Card>
      <ListRow
        icon={CATEGORY_ICONS[agreement.jobCategory]}
        title={t('job.title')}
        onPress={() => navigation.navigate('JobDetail', { jobId })}
      />
      <VersionRows applicationId={applicationId} currentId={id} />
    </Card>
  );
}

function VersionRows({
  applicationId,
  currentId,
}: {
  applicationId: string;
  currentId: string;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const versions = useAgreements({ applicationId }).data?.items ?? [];
  return versions
    .filter(({ id, version }) => id !== currentId && version !== null)
    .map(({ id, version, status }) => (
      <ListRow
        key={id}
        icon="file-text"
        tone="purple"
        title={t('agreement.version', { version })}
        subtitle={t(`status.${status}`)}
        onPress={() => navigation.navigate('Agreement', { agreementId: id })}
      />
    ));
}
