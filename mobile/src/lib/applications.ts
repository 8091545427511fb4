import type { ApplicationResponse, ApplicationStatus } from '@/api/schema';

export const ACTIVE_APPLICATION_STATUSES: ApplicationStatus[] = ['applied', 'shortlisted'];

export function isApplicationActive({ status }: ApplicationResponse): boolean {
  return ACTIVE_APPLICATION_STATUSES.includes(status);
}

export function hasOpenOffer({ latestAgreement }: ApplicationResponse): boolean {
  return latestAgreement?.status === 'sent';
}
