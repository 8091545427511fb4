import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type {
  AgreementStatus,
  ApplicationResponse,
  ApplicationStatus,
  JobStatus,
  RejectionReason,
} from '@/api/schema';
import { hasOpenOffer } from '@/lib/applications';
import type { Tone } from '@/theme';

import { Pill } from './ui/Pill';

type Status = JobStatus | ApplicationStatus | RejectionReason | AgreementStatus;

const STATUS_TONES: Record<Status, Tone> = {
  open: 'blue',
  applied: 'blue',
  shortlisted: 'amber',
  sent: 'purple',
  hired: 'green',
  accepted: 'green',
  rejected: 'red',
  declined: 'red',
  ended: 'muted',
  draft: 'muted',
  closed: 'muted',
  expired: 'muted',
  withdrawn: 'muted',
  superseded: 'muted',
  position_filled: 'muted',
  job_closed: 'muted',
  job_expired: 'muted',
};

export function StatusPill({ status }: { status: Status }): ReactNode {
  const { t } = useTranslation();
  return <Pill hasDot tone={STATUS_TONES[status]} label={t(`status.${status}`)} />;
}

export function ApplicationStatusPill({
  application,
}: {
  application: ApplicationResponse;
}): ReactNode {
  const status = application.statusReason ?? application.status;
  return <StatusPill status={hasOpenOffer(application) ? 'sent' : status} />;
}

export function VerificationPill({ isVerified }: { isVerified: boolean }): ReactNode {
  const { t } = useTranslation();
  if (!isVerified) return <Pill label={t('profile.notVerified')} />;
  return <Pill tone="green" icon="check-decagram" label={t('profile.verified')} />;
}
