import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { useStore } from 'zustand';

import type { ConversationResponse } from '@/api/schema';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Row, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { UserAvatar } from '@/components/UserAvatar';
import { useIsTyping } from '@/hooks/use-conversations';
import { useIsOnline } from '@/hooks/use-is-online';
import { useCurrentUser } from '@/hooks/use-user';
import { useChatClient } from '@/providers/ChatProvider';
import { createThemedStyles, MIN_TARGET_SIZE, SPACING } from '@/theme';

import { PartyName } from './PartyName';

interface ConversationProps {
  conversation: ConversationResponse;
}

export function ChatTitle({ conversation }: ConversationProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { id, otherParty, canSend } = conversation;
  const isTyping = useIsTyping(id);
  const isConnected = useStore(useChatClient().connectionStore);
  const isConnecting = useIsOnline() && !isConnected;
  const hasProfile =
    useCurrentUser().role === 'homeowner' && otherParty.role === 'professional' && canSend;
  return (
    <Pressable
      role={hasProfile ? 'button' : 'heading'}
      disabled={!hasProfile}
      onPress={() => navigation.navigate('ProfessionalProfile', { professionalId: otherParty.id })}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
    >
      <UserAvatar user={otherParty} size={38} />
      <Stack isFlexible>
        <Row>
          <PartyName party={otherParty} />
        </Row>
        {(isTyping || isConnecting) && (
          <Text variant="caption" color={isTyping ? 'blue' : 'muted'} numberOfLines={1}>
            {isTyping ? t('chat.typing') : t('chat.connecting')}
          </Text>
        )}
        {!isTyping && !isConnecting && otherParty.isVerified === false && (
          <Text variant="caption" color="muted" numberOfLines={1}>
            {t('profile.notVerified')}
          </Text>
        )}
      </Stack>
    </Pressable>
  );
}

/** Links to the conversation's job and to the members' latest agreement. */
export function ChatLinks({ conversation }: ConversationProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { jobId, jobTitle, latestAgreementId: agreementId } = conversation;
  return (
    <Row style={styles.links}>
      {jobId !== null && jobTitle !== null && (
        <ChatLink
          icon="briefcase"
          label={jobTitle}
          onPress={() => navigation.navigate('JobDetail', { jobId })}
        />
      )}
      {agreementId !== null && (
        <ChatLink
          icon="file-text"
          label={t('chat.agreement')}
          onPress={() => navigation.navigate('Agreement', { agreementId })}
        />
      )}
    </Row>
  );
}

interface ChatLinkProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

function ChatLink({ icon, label, onPress }: ChatLinkProps): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      role="link"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [styles.target, styles.link, pressed && styles.pressed]}
    >
      <Icon name={icon} size={16} color="blue" />
      <Stack isFlexible>
        <Text variant="label" color="blue" numberOfLines={1}>
          {label}
        </Text>
      </Stack>
      <Icon name="chevron-right" size={16} color="blue" />
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  pressed: { opacity: 0.6 },
  links: { backgroundColor: colors.tint.blue },
  link: { flex: 1, paddingHorizontal: SPACING.md },
}));
