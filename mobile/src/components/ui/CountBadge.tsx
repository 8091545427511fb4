import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, RADIUS } from '@/theme';

import { Text } from './Text';

const MAX_DISPLAYED_COUNT = 99;

interface CountBadgeProps {
  count: number;
  fill?: 'danger' | 'primary';
}

export function CountBadge({ count, fill = 'danger' }: CountBadgeProps): ReactNode {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View style={[styles.badge, styles[fill]]}>
      <Text variant="pill" color="onFill" isCentered>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: { minWidth: 18, paddingHorizontal: 5, borderRadius: RADIUS.pill },
  danger: { backgroundColor: colors.danger },
  primary: { backgroundColor: colors.primary },
}));
