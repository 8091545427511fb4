import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Selectable } from '@/components/ui/Selectable';
import { Text } from '@/components/ui/Text';
import { formatDate } from '@/lib/dates';
import { formatWeekday } from '@/lib/schedule';
import type { ScheduledDay } from '@/lib/week';

interface DayTilesProps {
  days: ScheduledDay[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

export function DayTiles({ days, selectedIndex, onSelect }: DayTilesProps): ReactNode {
  return (
    <Row canWrap role="radiogroup" align="stretch" style={styles.row}>
      {days.map((day, index) => (
        <DayTile
          key={day.isoDate}
          day={day}
          isSelected={index === selectedIndex}
          onPress={() => onSelect(index)}
        />
      ))}
    </Row>
  );
}

interface DayTileProps {
  day: ScheduledDay;
  isSelected: boolean;
  onPress: () => void;
}

function DayTile({ day, isSelected, onPress }: DayTileProps): ReactNode {
  const color = isSelected ? 'onFill' : 'default';
  const weekday = formatWeekday(day.isoWeekday);
  return (
    <Selectable
      role="radio"
      label={`${weekday} ${formatDate(day.isoDate)}`}
      isSelected={isSelected}
      onPress={onPress}
      style={styles.tile}
    >
      <Text variant="pill" color={color}>
        {weekday}
      </Text>
      <Text variant="sectionTitle" color={color}>
        {day.dayOfMonth}
      </Text>
      {day.shifts.length > 0 && (
        <Icon name="briefcase" size={12} color={isSelected ? 'onFill' : 'blue'} />
      )}
    </Selectable>
  );
}

const styles = StyleSheet.create({
  row: { gap: 3 },
  tile: {
    maxWidth: '33%',
    flexGrow: 1,
    justifyContent: 'flex-start',
    paddingHorizontal: 2,
    paddingVertical: 6,
  },
});
