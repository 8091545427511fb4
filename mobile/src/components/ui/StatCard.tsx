import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Tone } from '@/theme';

import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Row } from './Layout';
import { Text } from './Text';

interface StatCardProps {
  icon: IconName;
  tone: Tone;
  count: number | undefined;
  label: string;
  onPress: () => void;
}

const UNKNOWN_COUNT = '–';

export function StatCard({ icon, tone, count, label, onPress }: StatCardProps): ReactNode {
  return (
    <Card onPress={onPress} style={styles.card}>
      <Row gap="md">
        <IconTile icon={icon} tone={tone} />
        <Text variant="headline">{count ?? UNKNOWN_COUNT}</Text>
      </Row>
      <Text variant="caption" color="muted">
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flex: 1 } });
