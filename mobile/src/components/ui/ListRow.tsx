import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';

import { createThemedStyles, RADIUS, SPACING, type Tone } from '@/theme';

import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Stack } from './Layout';
import { Text } from './Text';

interface ListRowProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  subtitle?: string;
  onPress: () => void;
  isPending?: boolean;
}

export function ListRow({
  icon,
  tone,
  title,
  subtitle,
  onPress,
  isPending,
}: ListRowProps): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={title}
      aria-valuetext={subtitle}
      disabled={isPending}
      onPress={() => void onPress()}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <IconTile icon={icon} tone={tone} />
      <Stack isFlexible>
        <Text variant="bodyStrong">{title}</Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        )}
      </Stack>
      {isPending ? <ActivityIndicator /> : <Icon name="chevron-right" />}
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    borderRadius: RADIUS.field,
  },
  pressed: { backgroundColor: colors.pressed },
}));
