import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { createThemedStyles, RADIUS, SPACING } from '@/theme';

import { Field, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface SelectFieldProps extends FieldProps {
  valueText: string;
  icon?: IconName;
  onPress: () => void;
}

/** Shows a value, and opens a picker when pressed. */
export function SelectField({
  valueText,
  icon = 'chevron-down',
  onPress,
  ...field
}: SelectFieldProps): ReactNode {
  const styles = useStyles();
  return (
    <Field {...field}>
      <Pressable
        role="button"
        aria-label={field.label}
        aria-valuetext={valueText}
        onPress={onPress}
        style={({ pressed }) => [
          styles.box,
          field.error !== undefined && styles.invalid,
          pressed && styles.pressed,
        ]}
      >
        <Text variant="input">{valueText}</Text>
        <Icon name={icon} size={18} />
      </Pressable>
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderColor: colors.fieldOutline,
    borderRadius: RADIUS.field,
    backgroundColor: colors.card,
  },
  invalid: { borderColor: colors.foreground.red },
  pressed: { backgroundColor: colors.pressed },
}));
