import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';

import { createThemedStyles, MIN_TARGET_SIZE, RADIUS, useColors } from '@/theme';

import { Icon, type IconName } from './Icon';

interface RoundButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'surface';
  isPending?: boolean;
}

export function RoundButton({
  icon,
  label,
  onPress,
  variant = 'primary',
  isPending = false,
}: RoundButtonProps): ReactNode {
  const styles = useStyles();
  const { foreground } = useColors();
  const color = variant === 'primary' ? 'onFill' : 'blue';
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isPending}
      disabled={isPending}
      onPress={() => void onPress()}
      style={({ pressed }) => [
        styles.button,
        styles[variant],
        pressed && styles[`${variant}Pressed`],
      ]}
    >
      {isPending ? (
        <ActivityIndicator color={foreground[color]} />
      ) : (
        <Icon name={icon} color={color} />
      )}
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: MIN_TARGET_SIZE,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  primary: { backgroundColor: colors.primary },
  primaryPressed: { backgroundColor: colors.primaryPressed },
  surface: { backgroundColor: colors.page },
  surfacePressed: { backgroundColor: colors.pressed },
}));
