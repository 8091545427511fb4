import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { TYPOGRAPHY, useColors, type ForegroundColor, type TextVariant } from '@/theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ForegroundColor;
  isCentered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'default',
  isCentered,
  style,
  ...props
}: TextProps): ReactNode {
  const { foreground } = useColors();
  return (
    <NativeText
      style={[
        styles.text,
        TYPOGRAPHY[variant],
        { color: foreground[color] },
        isCentered && styles.centered,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // flexShrink lets text wrap inside a row instead of overflowing it.
  text: { flexShrink: 1, maxWidth: '100%', textAlign: 'start' },
  centered: { textAlign: 'center' },
});
