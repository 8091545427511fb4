import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';

import {
  createThemedStyles,
  MIN_TARGET_SIZE,
  RADIUS,
  SPACING,
  useColors,
  type ForegroundColor,
} from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type ButtonVariant = 'primary' | 'outline' | 'ghost' | 'danger';

export interface ButtonProps {
  label: string;
  onPress?: () => void;
  icon?: IconName;
  variant?: ButtonVariant;
  /** A lower button that shares a wrapping `Row` with others. */
  isCompact?: boolean;
  isPending?: boolean;
  isDisabled?: boolean;
}

const LABEL_COLORS: Record<ButtonVariant, ForegroundColor> = {
  primary: 'onFill',
  outline: 'default',
  ghost: 'blue',
  danger: 'onFill',
};

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  isCompact,
  isPending = false,
  isDisabled = false,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const { foreground } = useColors();
  const color = isDisabled ? 'muted' : LABEL_COLORS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isPending}
      disabled={isDisabled || isPending}
      onPress={() => void onPress?.()}
      style={({ pressed }) => [
        styles.button,
        styles[variant],
        isCompact && styles.compact,
        pressed && styles[`${variant}Pressed`],
        isDisabled && variant !== 'ghost' && styles.disabled,
      ]}
    >
      {isPending && <ActivityIndicator color={foreground[color]} />}
      {!isPending && icon && <Icon name={icon} size={isCompact ? 16 : 20} color={color} />}
      <Text variant={isCompact ? 'label' : 'button'} color={color} isCentered>
        {label}
      </Text>
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: 52,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.field,
  },
  compact: {
    minHeight: MIN_TARGET_SIZE,
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: SPACING.md,
  },
  primary: { backgroundColor: colors.primary },
  primaryPressed: { backgroundColor: colors.primaryPressed },
  outline: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.page },
  outlinePressed: { backgroundColor: colors.pressed },
  ghost: { minHeight: MIN_TARGET_SIZE },
  ghostPressed: { backgroundColor: colors.pressed },
  danger: { backgroundColor: colors.danger },
  dangerPressed: { backgroundColor: colors.dangerPressed },
  disabled: { backgroundColor: colors.tint.muted },
}));
