import { CommonActions } from '@react-navigation/native';

import type { RootParamList } from './types';

type NavigateAction = ReturnType<typeof CommonActions.navigate>;

function createAction<Name extends keyof RootParamList>(
  name: Name,
  params: RootParamList[Name],
): NavigateAction {
  return CommonActions.navigate(name, params);
}

/**
 * Returns the navigation action that opens the record a notification is about. For a deleted
 * record, or a `kind` that only a newer server knows, it opens the list, which has the text.
 */
export function createNotificationAction(kind: string, refId: string | null): NavigateAction {
  if (kind === 'kyc_result') return createAction('Kyc', undefined);
  if (refId === null) return createAction('Notifications', undefined);
  if (kind === 'application') return createAction('Applicants', { jobId: refId });
  if (kind === 'message') return createAction('Chat', { conversationId: refId });
  if (kind.startsWith('agreement_')) return createAction('Agreement', { agreementId: refId });
  if (kind.startsWith('application_') || kind.startsWith('job_'))
    return createAction('JobDetail', { jobId: refId });
  return createAction('Notifications', undefined);
}
