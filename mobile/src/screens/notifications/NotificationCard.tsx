import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { NotificationKind, NotificationResponse } from '@/api/schema';
import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Row, Stack } from '@/components/ui/Layout';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { formatTimeAgo } from '@/lib/dates';
import type { Tone } from '@/theme';

interface Appearance {
  icon: IconName;
  tone: Tone;
}

const DEFAULT_APPEARANCE: Appearance = { icon: 'bell', tone: 'blue' };
const APPEARANCES: Partial<Record<NotificationKind, Appearance>> = {
  application: { icon: 'user-plus', tone: 'blue' },
  application_shortlisted: { icon: 'star', tone: 'amber' },
  application_rejected: { icon: 'x-circle', tone: 'muted' },
  agreement_sent: { icon: 'file-text', tone: 'purple' },
  agreement_accepted: { icon: 'check-circle', tone: 'green' },
  agreement_declined: { icon: 'x-circle', tone: 'red' },
  agreement_withdrawn: { icon: 'file-minus', tone: 'muted' },
  job_invitation: { icon: 'mail', tone: 'blue' },
  message: { icon: 'message-circle', tone: 'blue' },
  kyc_result: { icon: 'check-decagram', tone: 'blue' },
  job_alert: { icon: 'briefcase', tone: 'green' },
  job_removed: { icon: 'slash', tone: 'red' },
  job_expiring: { icon: 'clock', tone: 'amber' },
};

interface NotificationCardProps {
  notification: NotificationResponse;
  onPress: () => void;
}

export function NotificationCard({ notification, onPress }: NotificationCardProps): ReactNode {
  const { t } = useTranslation();
  const { kind, title, body, read, createdAt } = notification;
  return (
    <Card isHighlighted={!read} onPress={onPress}>
      <Row gap="md" align="flex-start">
        <IconTile {...(APPEARANCES[kind] ?? DEFAULT_APPEARANCE)} isRound />
        <Stack isFlexible>
          <Text variant={read ? 'body' : 'bodyStrong'}>{title}</Text>
          {body !== null && <Text color="secondary">{body}</Text>}
          <Row canWrap justify="space-between">
            <Text variant="caption" color="muted">
              {formatTimeAgo(createdAt)}
            </Text>
            {!read && <Pill tone="blue" label={t('common.new')} />}
          </Row>
        </Stack>
      </Row>
    </Card>
  );
}
