import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PartyResponse } from '@/api/schema';
import { ActionButton } from '@/components/ActionButton';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { UserAvatar } from '@/components/UserAvatar';
import { useBlockedUsers, useUnblockUser } from '@/hooks/use-moderation';
import { formatPartyName } from '@/lib/parties';

export function BlockedUsersScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useBlockedUsers();
  return (
    <Screen title={t('blockedUsers.title')}>
      <PagedList
        query={query}
        renderItem={(user) => <BlockedUserCard user={user} />}
        emptyState={{ icon: 'users', title: t('blockedUsers.emptyTitle') }}
      />
    </Screen>
  );
}

function BlockedUserCard({ user }: { user: PartyResponse }): ReactNode {
  const { t } = useTranslation();
  const unblockUser = useUnblockUser(user.id);
  return (
    <Card
      actions={
        <ActionButton
          isCompact
          variant="outline"
          icon="unlock"
          label={t('block.unblock')}
          mutation={unblockUser}
          successMessage={t('block.unblocked')}
        />
      }
    >
      <Row gap="md">
        <UserAvatar user={user} />
        <Text variant="cardTitle">{formatPartyName(user)}</Text>
      </Row>
    </Card>
  );
}
