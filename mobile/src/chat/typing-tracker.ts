import { createStore } from 'zustand/vanilla';

export const TYPING_SIGNAL_INTERVAL_MS = 3000;
const TYPING_TIMEOUT_MS = 5000;

/** Tracks in which conversations the other member is typing. The protocol has no stop event. */
export class TypingTracker {
  readonly store = createStore<Record<string, boolean>>(() => ({}));
  private readonly timers = new Map<string, ReturnType<typeof setTimeout>>();

  startTyping(conversationId: string): void {
    clearTimeout(this.timers.get(conversationId));
    this.timers.set(
      conversationId,
      setTimeout(() => this.stopTyping(conversationId), TYPING_TIMEOUT_MS),
    );
    this.store.setState({ [conversationId]: true });
  }

  stopTyping(conversationId: string): void {
    clearTimeout(this.timers.get(conversationId));
    this.timers.delete(conversationId);
    this.store.setState({ [conversationId]: false });
  }

  stopAllTyping(): void {
    for (const conversationId of this.timers.keys()) this.stopTyping(conversationId);
  }
}
