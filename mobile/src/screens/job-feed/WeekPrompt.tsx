import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useWeek } from '@/hooks/use-week';
import { getTodayInIndia } from '@/lib/dates';
import { buildWeek } from '@/lib/week';

/** Links to My Week. Loading the week here also caches it for use offline. */
export function WeekPrompt(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const entries = useWeek().data?.items ?? [];
  if (entries.length === 0) return null;
  const [today] = buildWeek(entries, getTodayInIndia());
  return (
    <Card>
      <ListRow
        icon="calendar"
        title={t('week.title')}
        subtitle={t('week.shiftsToday', { number: today?.shifts.length })}
        onPress={() => navigation.navigate('MyWeek')}
      />
    </Card>
  );
}
