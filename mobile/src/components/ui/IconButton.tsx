import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { createThemedStyles, MIN_TARGET_SIZE, RADIUS, type ForegroundColor } from '@/theme';

import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ForegroundColor;
  badgeCount?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'default',
  badgeCount = 0,
  isDisabled,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-valuetext={badgeCount > 0 ? String(badgeCount) : undefined}
      disabled={isDisabled}
      onPress={() => void onPress()}
      style={({ pressed }) => [
        styles.button,
        pressed && (color === 'onFill' ? styles.pressedOnFill : styles.pressed),
        isDisabled && styles.disabled,
      ]}
    >
      <Icon name={icon} size={22} color={color} />
      <View style={styles.badge}>
        <CountBadge count={badgeCount} />
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
  },
  pressed: { backgroundColor: colors.pressed },
  pressedOnFill: { backgroundColor: colors.primaryPressed },
  disabled: { opacity: 0.35 },
  badge: { position: 'absolute', top: 2, end: 2 },
}));
