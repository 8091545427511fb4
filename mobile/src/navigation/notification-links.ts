import type { RootParamList } from './types';

type Route = [name: keyof RootParamList, params: object | undefined];

function createRoute<Name extends keyof RootParamList>(
  name: Name,
  params: RootParamList[Name],
): Route {
  return [name, params];
}

/**
 * Returns the route of the record that a notification is about. For a deleted record, or a `kind`
 * that only a newer server knows, it returns the list, which has the text.
 */
export function getNotificationRoute(kind: string, refId: string | null): Route {
  if (kind === 'kyc_result') return createRoute('Kyc', undefined);
  if (refId === null) return createRoute('Notifications', undefined);
  if (kind === 'application') return createRoute('Applicants', { jobId: refId });
  if (kind === 'message') return createRoute('Chat', { conversationId: refId });
  if (kind.startsWith('agreement_')) return createRoute('Agreement', { agreementId: refId });
  if (kind.startsWith('application_') || kind.startsWith('job_'))
    return createRoute('JobDetail', { jobId: refId });
  return createRoute('Notifications', undefined);
}
