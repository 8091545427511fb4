import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { KycResponse } from '@/api/schema';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconParagraph } from '@/components/ui/IconParagraph';
import { formatTimestamp } from '@/lib/dates';

export function KycStatusView({ kyc }: { kyc: KycResponse }): ReactNode {
  const { t } = useTranslation();
  if (kyc.status === 'verified') {
    return (
      <>
        <EmptyState
          icon="check-decagram"
          tone="green"
          title={t('kyc.verifiedTitle')}
          message={kyc.idLast4 ? t('kyc.verifiedId', { digits: kyc.idLast4 }) : undefined}
        />
        <IconParagraph icon="eye" text={t('kyc.badge')} />
      </>
    );
  }
  if (!kyc.isAvailable)
    return (
      <EmptyState
        icon="shield"
        tone="muted"
        title={t('errors.kyc_unavailable')}
        message={t('kyc.optional')}
      />
    );
  if (kyc.lockedUntil)
    return (
      <EmptyState
        icon="lock"
        tone="red"
        title={t('kyc.lockedTitle')}
        message={t('kyc.lockedMessage', { time: formatTimestamp(kyc.lockedUntil) })}
      />
    );
  if (kyc.status === 'pending')
    return (
      <EmptyState
        icon="clock"
        tone="amber"
        title={t('kyc.pendingTitle')}
        message={t('kyc.pendingMessage')}
      />
    );
  if (kyc.status === 'failed')
    return (
      <EmptyState
        icon="x-circle"
        tone="red"
        title={t('kyc.failedTitle')}
        message={kyc.failReason ? t(`kyc.failReasons.${kyc.failReason}`) : undefined}
      />
    );
  return (
    <>
      <EmptyState
        icon="check-decagram"
        tone="green"
        title={t('kyc.prompt')}
        message={t('kyc.optional')}
      />
      <IconParagraph icon="lock" text={t('kyc.providerPage')} />
      <IconParagraph icon="database" text={t('kyc.storedData')} />
      <IconParagraph icon="eye" text={t('kyc.badge')} />
    </>
  );
}
