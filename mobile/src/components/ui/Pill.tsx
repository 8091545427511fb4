import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, useColors, type Tone } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  /** Marks the pill as a status. */
  hasDot?: boolean;
}

export function Pill({ label, tone = 'muted', icon, hasDot }: PillProps): ReactNode {
  const { foreground, tint } = useColors();
  return (
    <View style={[styles.pill, { backgroundColor: tint[tone] }]}>
      {hasDot && <View style={[styles.dot, { backgroundColor: foreground[tone] }]} />}
      {icon && <Icon name={icon} size={14} color={tone} />}
      <Text variant="pill" color={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: RADIUS.card,
  },
  dot: { width: 6, height: 6, borderRadius: RADIUS.pill },
});
