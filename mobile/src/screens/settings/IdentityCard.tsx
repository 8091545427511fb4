import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { IconLine } from '@/components/ui/IconLine';
import { Row, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { UserAvatar } from '@/components/UserAvatar';
import { useCurrentUser } from '@/hooks/use-user';

export function IdentityCard({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const user = useCurrentUser();
  return (
    <Card onPress={onPress}>
      <Row gap="md">
        <UserAvatar user={user} size={64} />
        <Stack isFlexible>
          <Text variant="cardTitle">{user.displayName}</Text>
          <Text variant="caption" color="muted">
            {user.areaLabel}
          </Text>
          <IconLine icon="edit-2" color="blue" text={t('settings.accountDetails')} />
        </Stack>
      </Row>
    </Card>
  );
}
