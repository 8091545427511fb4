import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING, useColors, type Tone } from '@/theme';

import type { IconName } from './Icon';
import { IconLine } from './IconLine';
import { useAnnouncement } from './use-announcement';

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
}

export function Notice({ message, tone = 'blue', icon = 'info' }: NoticeProps): ReactNode {
  const { tint } = useColors();
  useAnnouncement(tone === 'red' || tone === 'amber' ? message : undefined);
  return (
    <View
      accessible
      role={tone === 'red' ? 'alert' : undefined}

      style={[styles.notice, { backgroundColor: tint[tone] }]}
    >
      <IconLine icon={icon} text={message} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.field,
  },
});
