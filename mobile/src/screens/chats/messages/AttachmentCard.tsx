import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { createThemedStyles, RADIUS, SPACING, type Tone } from '@/theme';

import { ATTACHMENT_WIDTH } from './bubble-layout';

interface AttachmentCardProps {
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle?: string;
  isPending?: boolean;
  onPress?: () => void;
}

export function AttachmentCard({
  icon,
  tone,
  title,
  subtitle,
  isPending,
  onPress,
}: AttachmentCardProps): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      role={onPress && 'button'}
      disabled={isPending || !onPress}
      onPress={onPress}
      style={({ pressed }) => [styles.card, pressed && styles.pressed]}
    >
      <IconTile icon={icon} tone={tone} />
      <Stack isFlexible>
        <Text variant="label" numberOfLines={3}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        )}
      </Stack>
      {isPending && <ActivityIndicator />}
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    width: ATTACHMENT_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADIUS.card,
    backgroundColor: colors.page,
  },
  pressed: { opacity: 0.8 },
}));
