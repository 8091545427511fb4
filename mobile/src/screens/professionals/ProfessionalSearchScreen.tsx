import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CATEGORY_ICONS } from '@/components/category-icons';
import { PagedList } from '@/components/PagedList';
import { ProfessionalCard } from '@/components/ProfessionalCard';
import { Screen } from '@/components/Screen';
import type { ChipOption } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { FilterChips } from '@/components/ui/FilterChips';
import { useOwnedJobs } from '@/hooks/use-jobs';
import { useProfessionalSearch } from '@/hooks/use-professionals';
import type { ScreenProps } from '@/navigation/types';

export function ProfessionalSearchScreen({
  navigation,
  route,
}: ScreenProps<'ProfessionalSearch'>): ReactNode {
  const { t } = useTranslation();
  const { category, jobId } = route.params;
  const query = useProfessionalSearch(category, jobId);
  const openJobs = useOwnedJobs(['open']).data?.items ?? [];
  const originOptions: ChipOption<string | undefined>[] = [
    { value: undefined, label: t('search.myHome'), icon: 'home' },
    ...openJobs.map((job) => ({
      value: job.id,
      label: job.title,
      icon: CATEGORY_ICONS[job.category],
    })),
  ];
  return (
    <Screen title={t(`categories.${category}`)}>
      <PagedList
        query={query}
        header={
          openJobs.length > 0 && (
            <Field label={t('search.near')}>
              <FilterChips
                options={originOptions}
                value={jobId}
                onChange={(newJobId) => navigation.setParams({ jobId: newJobId })}
              />
            </Field>
          )
        }
        renderItem={(professional) => (
          <ProfessionalCard professional={professional} jobId={jobId} />
        )}
        emptyState={{
          icon: CATEGORY_ICONS[category],
          title: t('search.emptyTitle'),
          message: t('myJobs.emptyMessage'),
          action: {
            label: t('jobEditor.postTitle'),
            icon: 'plus',
            onPress: () => navigation.navigate('PostJob', { category }),
          },
        }}
      />
    </Screen>
  );
}
