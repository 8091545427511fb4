import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING, type Tone } from '@/theme';

import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Stack } from './Layout';
import { Text } from './Text';

export interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: ButtonProps;
}

export function EmptyState({ icon, tone, title, message, action }: EmptyStateProps): ReactNode {
  return (
    <Stack gap="md" style={styles.container}>
      <IconTile icon={icon} tone={tone} size={80} isRound />
      <Text variant="sectionTitle" isCentered>
        {title}
      </Text>
      {message !== undefined && (
        <Text color="muted" isCentered>
          {message}
        </Text>
      )}
      {action && <Button {...action} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xxl },
});
