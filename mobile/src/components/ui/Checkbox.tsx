import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { createThemedStyles, MIN_TARGET_SIZE, RADIUS, SPACING } from '@/theme';

import { FieldError } from './Field';
import type { InputProps } from './FormField';
import { Icon } from './Icon';
import { Stack } from './Layout';
import { Text } from './Text';

export function Checkbox({
  label,
  value,
  onChange,
  error,
}: InputProps<boolean> & { label: string }): ReactNode {
  const styles = useStyles();
  return (
    <Stack gap="sm">
      <Pressable
        role="checkbox"
        aria-label={label}
        aria-checked={value}
        onPress={() => onChange(!value)}
        style={({ pressed }) => [styles.row, pressed && styles.pressed]}
      >
        <View style={[styles.box, value && styles.checked]}>
          {value && <Icon name="check" size={18} color="onFill" />}
        </View>
        <Text>{label}</Text>
      </Pressable>
      <FieldError message={error} />
    </Stack>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    borderRadius: RADIUS.small,
  },
  pressed: { backgroundColor: colors.pressed },
  box: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.fieldOutline,
    borderRadius: RADIUS.small,
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
