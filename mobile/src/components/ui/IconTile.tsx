import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, useColors, type Tone } from '@/theme';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
}

export function IconTile({ icon, tone = 'blue', size = 40, isRound }: IconTileProps): ReactNode {
  const { tint } = useColors();
  const shape = { width: size, height: size, borderRadius: isRound ? RADIUS.pill : RADIUS.field };
  return (
    <View style={[styles.tile, shape, { backgroundColor: tint[tone] }]}>
      <Icon name={icon} size={size * 0.52} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
