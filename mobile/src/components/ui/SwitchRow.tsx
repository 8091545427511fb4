import type { ReactNode } from 'react';
import { Pressable, StyleSheet, Switch, View } from 'react-native';

import { SPACING, useColors } from '@/theme';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Stack } from './Layout';
import { Text } from './Text';

interface SwitchRowProps {
  icon: IconName;
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the target, because a native switch is lower than 44 dp. */
export function SwitchRow({ icon, label, hint, value, onChange }: SwitchRowProps): ReactNode {
  const colors = useColors();
  return (
    <Pressable
      role="switch"
      aria-label={label}
      accessibilityHint={hint}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <IconTile icon={icon} />
      <Stack isFlexible>
        <Text variant="bodyStrong">{label}</Text>
        {hint !== undefined && (
          <Text variant="caption" color="muted">
            {hint}
          </Text>
        )}
      </Stack>
      <View aria-hidden style={styles.switch}>
        <Switch
          value={value}
          thumbColor={colors.paper}
          trackColor={{ true: colors.primary, false: colors.fieldOutline }}
        />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  switch: { pointerEvents: 'none' },
});
