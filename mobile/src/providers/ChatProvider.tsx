import { focusManager, onlineManager, useQueryClient } from '@tanstack/react-query';
import { createContext, useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';

import { ChatClient } from '@/chat/chat-client';
import { useRequiredContext } from '@/lib/use-required-context';

import { useAuth } from './AuthProvider';
import { useServices } from './services-context';

const ChatContext = createContext<ChatClient | null>(null);

/** Keeps the socket open and the message queue running for as long as the user is signed in. */
export function ChatProvider({ token, children }: PropsWithChildren<{ token: string }>): ReactNode {
  const services = useServices();
  const queryClient = useQueryClient();
  const { api, endSession } = useAuth();
  const [client] = useState(
    () => new ChatClient({ services, token, api, queryClient, onUnauthorized: endSession }),
  );

  useEffect(() => {
    client.connect();
    return () => client.disconnect();
  }, [client]);
  useEffect(() => onlineManager.subscribe((isOnline) => isOnline && client.connect()), [client]);
  useEffect(() => focusManager.subscribe((isFocused) => isFocused && client.connect()), [client]);

  return <ChatContext value={client}>{children}</ChatContext>;
}

export function useChatClient(): ChatClient {
  return useRequiredContext(ChatContext, 'ChatContext');
}
