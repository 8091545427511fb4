import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ConversationRequest } from '@/api/schema';
import { useOpenConversation } from '@/hooks/use-conversations';

import { showErrorToast } from './show-error-toast';
import { Button, type ButtonProps } from './ui/Button';

type MessageButtonProps = ConversationRequest & Pick<ButtonProps, 'isCompact'>;

/** Opens the conversation with a user, creating it if necessary. */
export function MessageButton({ isCompact, ...request }: MessageButtonProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openConversation = useOpenConversation();
  return (
    <Button
      variant="outline"
      icon="message-circle"
      label={t('chat.messageAction')}
      isCompact={isCompact}
      isPending={openConversation.isPending}
      onPress={() =>
        openConversation.mutate(request, {
          onSuccess: ({ id }) => navigation.navigate('Chat', { conversationId: id }),
          onError: showErrorToast,
        })
      }
    />
  );
}
