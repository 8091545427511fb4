import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ProfessionalResponse } from '@/api/schema';
import { CATEGORY_ICONS } from '@/components/category-icons';
import { ErrorNotice } from '@/components/ErrorNotice';
import { QueryPlaceholder } from '@/components/QueryView';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/ToastHost';
import { useInviteProfessional, useOwnedJobs } from '@/hooks/use-jobs';

export function InviteButton({ professional }: { professional: ProfessionalResponse }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const jobsQuery = useOwnedJobs(['open']);
  const invitation = useInviteProfessional(professional.id);

  function closeSheet(): void {
    setIsSheetVisible(false);
    invitation.reset();
  }

  function inviteToJob(jobId: string): void {
    invitation.mutate(jobId, {
      onSuccess() {
        closeSheet();
        showToast(t('invitation.sent'));
      },
    });
  }

  function openJobForm(): void {
    closeSheet();
    navigation.navigate('PostJob', { category: professional.categories[0] });
  }

  return (
    <>
      <Button icon="mail" label={t('invitation.invite')} onPress={() => setIsSheetVisible(true)} />
      <BottomSheet
        isVisible={isSheetVisible}
        title={t('invitation.chooseJob')}
        onClose={closeSheet}
        footer={
          <>
            <ErrorNotice error={invitation.error} />
            <Button
              variant="outline"
              icon="plus"
              label={t('jobEditor.postTitle')}
              onPress={openJobForm}
            />
          </>
        }
      >
        {!jobsQuery.data && <QueryPlaceholder query={jobsQuery} />}
        {jobsQuery.data?.items.length === 0 && (
          <Text color="secondary">{t('invitation.noOpenJobs')}</Text>
        )}
        {jobsQuery.data?.items.map((job) => (
          <ListRow
            key={job.id}
            icon={CATEGORY_ICONS[job.category]}
            title={job.title}
            subtitle={job.areaLabel}
            isPending={invitation.isPending && invitation.variables === job.id}
            onPress={() => inviteToJob(job.id)}
          />
        ))}
        {jobsQuery.hasNextPage && (
          <Button
            variant="ghost"
            label={t('common.showMore')}
            isPending={jobsQuery.isFetchingNextPage}
            onPress={jobsQuery.fetchNextPage}
          />
        )}
      </BottomSheet>
    </>
  );
}
