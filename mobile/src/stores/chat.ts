import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { ACCOUNT_KEY_PREFIX } from './storage-keys';

export type PickerTarget = { type: 'message'; conversationId: string } | { type: 'profilePhoto' };

interface ChatState {
  /** Unsent text by conversation id. */
  drafts: Record<string, string | undefined>;
  /** The last sequence number read on this phone, by conversation id. */
  readPositions: Record<string, number>;
  /** What the open camera or gallery is for. Android can end the app while it is open. */
  pickerTarget: PickerTarget | null;
  hasSentMessage: boolean;
}

// Far above the length of a message, but keeps pasted text from making the row unreadable.
const MAX_STORED_DRAFT_LENGTH = 20_000;

export const useChatStore = create<ChatState>()(
  persist(
    (): ChatState => ({ drafts: {}, readPositions: {}, pickerTarget: null, hasSentMessage: false }),
    {
      name: `${ACCOUNT_KEY_PREFIX}chat`,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    },
  ),
);

export function getDraft(conversationId: string): string {
  return useChatStore.getState().drafts[conversationId] ?? '';
}

export function saveDraft(conversationId: string, text: string): void {
  const draft = text.slice(0, MAX_STORED_DRAFT_LENGTH) || undefined;
  useChatStore.setState(({ drafts }) => ({ drafts: { ...drafts, [conversationId]: draft } }));
}

export function getReadPosition(conversationId: string): number {
  return useChatStore.getState().readPositions[conversationId] ?? 0;
}

export function advanceReadPosition(conversationId: string, sequenceNumber: number): void {
  if (sequenceNumber <= getReadPosition(conversationId)) return;
  useChatStore.setState(({ readPositions }) => ({
    readPositions: { ...readPositions, [conversationId]: sequenceNumber },
  }));
}
