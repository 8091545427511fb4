import { CommonActions } from '@react-navigation/native';

import type { NotificationKind } from '@/api/schema';

import type { RootParamList } from './types';

type NavigateAction = ReturnType<typeof CommonActions.navigate>;

function createAction<Name extends keyof RootParamList>(
  name: Name,
  params: RootParamList[Name],
): NavigateAction {
  return CommonActions.navigate(name, params);
}

/** Returns the navigation action that opens the record a notification is about. */
export function createNotificationAction(
  kind: NotificationKind,
  refId: string | null,
): NavigateAction {
  if (kind === 'kyc_result') return createAction('Kyc', undefined);
  // The record was deleted, so the notification's text is all that remains.
  if (refId === null) return createAction('Notifications', undefined);
  if (kind === 'application') return createAction('Applicants', { jobId: refId });
  if (kind === 'message') return createAction('Chat', { conversationId: refId });
  if (kind.startsWith('agreement_')) return createAction('Agreement', { agreementId: refId });
  return createAction('JobDetail', { jobId: refId });
}
