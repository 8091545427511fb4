import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING, type Spacing } from '@/theme';

interface StackProps extends ViewProps {
  gap?: Spacing;
  /** Takes the remaining space of its parent. */
  isFlexible?: boolean;
}

interface RowProps extends StackProps {
  align?: 'center' | 'flex-start' | 'flex-end' | 'stretch';
  justify?: 'flex-start' | 'center' | 'space-between';
  canWrap?: boolean;
}

export function Stack({ gap, isFlexible, style, ...props }: StackProps): ReactNode {
  return (
    <View style={[gap && { gap: SPACING[gap] }, isFlexible && styles.flexible, style]} {...props} />
  );
}

export function Row({
  gap = 'sm',
  align = 'center',
  justify,
  canWrap,
  style,
  ...props
}: RowProps): ReactNode {
  const alignment = { alignItems: align, justifyContent: justify };
  return (
    <Stack
      gap={gap}
      style={[styles.row, alignment, canWrap && styles.wrapping, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
});
