import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { WeekEntry } from '@/api/schema';
import { CATEGORY_ICONS } from '@/components/category-icons';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Section } from '@/components/ui/Headings';
import { IconLine } from '@/components/ui/IconLine';
import { Text } from '@/components/ui/Text';
import { useWeek } from '@/hooks/use-week';
import { formatAddress } from '@/lib/agreements';
import { formatDate, getTodayInIndia } from '@/lib/dates';
import { formatPartyName } from '@/lib/parties';
import { formatShift } from '@/lib/schedule';
import { buildWeek, type ScheduledShift } from '@/lib/week';

import { DayTiles } from './DayTiles';

export function MyWeekScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useWeek();
  return (
    <Screen title={t('week.title')}>
      <QueryView query={query}>{({ items }) => <WeekView entries={items} />}</QueryView>
    </Screen>
  );
}

function WeekView({ entries }: { entries: WeekEntry[] }): ReactNode {
  const { t } = useTranslation();
  const [dayIndex, setDayIndex] = useState(0);
  const days = buildWeek(entries, getTodayInIndia());
  const { isoDate, shifts } = days[dayIndex]!;
  return (
    <ScrollBody>
      <DayTiles days={days} selectedIndex={dayIndex} onSelect={setDayIndex} />
      <Section title={formatDate(isoDate)}>
        {shifts.map((scheduledShift, index) => (
          <ShiftCard key={index} {...scheduledShift} />
        ))}
        {shifts.length === 0 && (
          <EmptyState
            icon="coffee"
            title={t('week.freeDay')}
            message={entries.length === 0 ? t('week.emptyMessage') : undefined}
          />
        )}
      </Section>
    </ScrollBody>
  );
}

function ShiftCard({ entry, shift }: ScheduledShift): ReactNode {
  const navigation = useNavigation();
  const address = formatAddress(entry);
  return (
    <Card
      isHighlighted
      onPress={() => navigation.navigate('Agreement', { agreementId: entry.agreementId })}
    >
      <Text variant="sectionTitle">{formatShift(shift)}</Text>
      <IconLine icon="user" text={formatPartyName(entry.homeowner)} />
      <IconLine icon={CATEGORY_ICONS[entry.jobCategory]} text={entry.jobTitle} />
      {address !== '' && <IconLine icon="map-pin" text={address} />}
    </Card>
  );
}
