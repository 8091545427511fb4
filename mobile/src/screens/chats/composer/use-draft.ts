import { useRef } from 'react';

import { TYPING_SIGNAL_INTERVAL_MS } from '@/chat/typing-tracker';
import { useSendMessage } from '@/hooks/use-messages';
import { MESSAGE_LENGTH } from '@/lib/chat-limits';
import { findTextError } from '@/lib/field-schemas';
import { normalizeText } from '@/lib/text';
import { useChatClient } from '@/providers/ChatProvider';
import { getDraft, saveDraft, useChatStore } from '@/stores/chat';

interface Draft {
  text: string;
  isEmpty: boolean;
  error: string | undefined;
  changeText: (text: string) => void;
  sendDraft: () => Promise<void>;
}

export function useDraft(conversationId: string): Draft {
  const client = useChatClient();
  const sendMessage = useSendMessage(conversationId);
  // Read from the store, because the stack can hold several screens of one conversation.
  const text = useChatStore(({ drafts }) => drafts[conversationId] ?? '');
  const lastSignalTime = useRef(0);
  const body = normalizeText(text);
  const error = findTextError(text, MESSAGE_LENGTH);

  function changeText(newText: string): void {
    saveDraft(conversationId, newText);
    if (!newText || Date.now() - lastSignalTime.current < TYPING_SIGNAL_INTERVAL_MS) return;
    lastSignalTime.current = Date.now();
    client.sendTypingSignal(conversationId);
  }

  async function sendDraft(): Promise<void> {
    // A double tap can arrive before the next render; the saved draft is already empty then.
    if (error || !getDraft(conversationId)) return;
    saveDraft(conversationId, '');
    lastSignalTime.current = 0;
    if (!(await sendMessage({ type: 'text', body })))
      saveDraft(conversationId, text + getDraft(conversationId));
  }

  return { text, isEmpty: body === '', error, changeText, sendDraft };
}
