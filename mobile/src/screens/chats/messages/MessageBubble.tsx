import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import {
  formatMessageTime,
  getMessageText,
  isQueued,
  type ChatMessage,
  type DeliveryStatus,
} from '@/lib/messages';
import { createThemedStyles, SPACING } from '@/theme';

import { BUBBLE_RADIUS, OTHER_COLORS, OWN_COLORS, ATTACHMENT_WIDTH } from './bubble-layout';
import { DeliveryMark } from './DeliveryMark';
import { MessageAttachment } from './MessageAttachment';
import { UploadProgress } from './QueueControls';

interface MessageBubbleProps {
  message: ChatMessage;
  status: DeliveryStatus | undefined;
  isFirstOfGroup: boolean;
}

export function MessageBubble({ message, status, isFirstOfGroup }: MessageBubbleProps): ReactNode {
  const styles = useStyles();
  const side = status ? 'own' : 'other';
  const colors = status ? OWN_COLORS : OTHER_COLORS;
  const text = getMessageText(message);
  const hasAttachment = message.type !== 'text';
  return (
    <View
      style={[
        styles.bubble,
        styles[side],
        isFirstOfGroup && styles.firstOfGroup,
        isFirstOfGroup && !hasAttachment && styles[`${side}Corner`],
      ]}
    >
      {hasAttachment && <MessageAttachment message={message} colors={colors} />}
      {isQueued(message) && <UploadProgress message={message} />}
      <View style={[styles.textAndTime, hasAttachment && styles.caption]}>
        {text !== '' && (
          <Text selectable variant="input" color={colors.text}>
            {text}
          </Text>
        )}
        <Row gap="xs" style={styles.time}>
          <Text variant="pill" color={colors.detail} style={styles.timeText}>
            {formatMessageTime(message)}
          </Text>
          {status && <DeliveryMark status={status} color={colors.detail} />}
        </Row>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bubble: { maxWidth: '78%', marginTop: 2, padding: SPACING.xs, borderRadius: BUBBLE_RADIUS },
  firstOfGroup: { marginTop: SPACING.sm },
  own: { alignSelf: 'flex-end', backgroundColor: colors.primary },
  ownCorner: { borderTopEndRadius: SPACING.xs },
  other: { alignSelf: 'flex-start', backgroundColor: colors.pressed },
  otherCorner: { borderTopStartRadius: SPACING.xs },
  // The time shares the line with a short text, and wraps below a long one.
  textAndTime: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
  },
  caption: { width: ATTACHMENT_WIDTH },
  timeText: { fontWeight: '400' },
  time: { marginStart: 'auto' },
}));
