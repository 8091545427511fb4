import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { QuickReplyCode, Role } from '@/api/schema';
import { Button } from '@/components/ui/Button';
import { useSendMessage } from '@/hooks/use-messages';
import { useCurrentUser } from '@/hooks/use-user';
import { SPACING } from '@/theme';

const QUICK_REPLY_CODES: Record<Role, QuickReplyCode[]> = {
  homeowner: ['when_can_you_start', 'okay', 'thank_you', 'please_share_location', 'running_late'],
  professional: [
    'okay',
    'what_is_the_pay',
    'can_start_tomorrow',
    'please_share_location',
    'on_my_way',
    'running_late',
    'thank_you',
  ],
};

export function QuickReplies({ conversationId }: { conversationId: string }): ReactNode {
  const { t } = useTranslation();
  const sendMessage = useSendMessage(conversationId);
  const role = useCurrentUser().role ?? 'homeowner';
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {QUICK_REPLY_CODES[role].map((quickReplyCode) => {
        // The body is the fallback for an app that does not know the code.
        const body = t(`quickReplies.${quickReplyCode}`);
        return (
          <Button
            key={quickReplyCode}
            isCompact
            variant="outline"
            label={body}
            onPress={() => sendMessage({ type: 'text', quickReplyCode, body })}
          />
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -SPACING.sm },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.sm },
});
