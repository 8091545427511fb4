import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { t } from 'i18next';

import type { ConversationResponse, MessageResponse } from '@/api/schema';
import type { QueuedMessage } from '@/stores/message-queue';

import { convertToIndiaTime, formatDate, formatHour, getTodayInIndia } from './dates';
import { extractDigits } from './parse-digits';

export type ChatMessage = MessageResponse | QueuedMessage;
export type DeliveryStatus = 'queued' | 'sent' | 'read' | 'failed';

// Ten digits that start like a mobile number, with any of the separators that people type.
const PHONE_NUMBER = /[6-9](?:[\s().\u200b-\u200f\u2010-\u2015-]{0,3}\d){9}/;

export function isQueued(message: ChatMessage): message is QueuedMessage {
  return 'queueIndex' in message;
}

export function isOwnMessage(message: ChatMessage, { otherParty }: ConversationResponse): boolean {
  return isQueued(message) || message.senderId !== otherParty.id;
}

/** Returns undefined for a message from the other member. */
export function getDeliveryStatus(
  message: ChatMessage,
  conversation: ConversationResponse,
): DeliveryStatus | undefined {
  if (isQueued(message)) return message.failure ? 'failed' : 'queued';
  if (!isOwnMessage(message, conversation)) return undefined;
  return message.sequenceNumber <= conversation.otherReadSequenceNumber ? 'read' : 'sent';
}

/** Returns the text or caption. A quick reply is translated into the reader's language. */
export function getMessageText({ body, quickReplyCode }: ChatMessage): string {
  if (!quickReplyCode) return body ?? '';
  // A newer app can send a code that this version does not know.
  return t(`quickReplies.${quickReplyCode}`, { defaultValue: body ?? '' });
}

export function containsPhoneNumber(text: string): boolean {
  return PHONE_NUMBER.test(
    Array.from(text, (character) => extractDigits(character) || character).join(''),
  );
}

/** Returns the ISO date, in India, on which a message was sent. */
export function getMessageDate({ sentAt }: ChatMessage): string {
  return convertToIndiaTime(new Date(sentAt)).isoDate;
}

export function formatMessageTime({ sentAt }: ChatMessage): string {
  return formatHour(convertToIndiaTime(new Date(sentAt)).hour);
}

function countDaysSince(isoDate: string): number {
  return differenceInCalendarDays(parseISO(getTodayInIndia()), parseISO(isoDate));
}

export function formatMessageDay(message: ChatMessage): string {
  const isoDate = getMessageDate(message);
  if (countDaysSince(isoDate) === 0) return t('chat.today');
  return countDaysSince(isoDate) === 1 ? t('chat.yesterday') : formatDate(isoDate);
}

/** The short form for the list of chats: the time today, and otherwise the day. */
export function formatMessageAge(message: ChatMessage): string {
  const isoDate = getMessageDate(message);
  if (countDaysSince(isoDate) === 0) return formatMessageTime(message);
  if (countDaysSince(isoDate) === 1) return t('chat.yesterday');
  return lightFormat(parseISO(isoDate), 'dd/MM/yy');
}
