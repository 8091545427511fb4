import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import type { DeliveryStatus } from '@/lib/messages';
import type { ForegroundColor } from '@/theme';

const MARKS: Record<DeliveryStatus, { icon: IconName; color: ForegroundColor }> = {
  queued: { icon: 'clock', color: 'muted' },
  sent: { icon: 'check', color: 'muted' },
  read: { icon: 'check-all', color: 'blue' },
  failed: { icon: 'alert-circle', color: 'red' },
};

interface DeliveryMarkProps {
  status: DeliveryStatus;
  color?: ForegroundColor;
}

export function DeliveryMark({
  status,
  color = MARKS[status].color,
}: DeliveryMarkProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t(`chat.statuses.${status}`)}>
      <Icon name={MARKS[status].icon} size={status === 'read' ? 16 : 14} color={color} />
    </View>
  );
}
