import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { formatMessageDay, isQueued, type ChatMessage, type DeliveryStatus } from '@/lib/messages';
import { RADIUS, SPACING, useColors, type Tone } from '@/theme';

import { MessageBubble } from './MessageBubble';
import { FailureActions } from './QueueControls';

interface MessageRowProps {
  message: ChatMessage;
  /** Undefined for a message from the other member. */
  status: DeliveryStatus | undefined;
  isFirstOfDay: boolean;
  isFirstOfSender: boolean;
  isFirstUnread: boolean;
}

/** Memoized, so every prop must be a primitive or keep its identity. */
export const MessageRow = memo(function MessageRow({
  message,
  status,
  isFirstOfDay,
  isFirstOfSender,
  isFirstUnread,
}: MessageRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View>
      {isFirstOfDay && <Separator tone="muted" label={formatMessageDay(message)} />}
      {isFirstUnread && <Separator tone="blue" label={t('chat.newMessages')} />}
      <MessageBubble
        message={message}
        status={status}
        isFirstOfGroup={isFirstOfDay || isFirstOfSender || isFirstUnread}
      />
      {isQueued(message) && <FailureActions message={message} />}
    </View>
  );
});

function Separator({ tone, label }: { tone: Tone; label: string }): ReactNode {
  const { tint } = useColors();
  return (
    <Row style={[styles.separator, { backgroundColor: tint[tone] }]}>
      <Text variant="pill" color={tone} role="heading">
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  separator: {
    alignSelf: 'center',
    marginTop: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
});
