import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useAgreements } from '@/hooks/use-agreements';
import { useOwnProfile } from '@/hooks/use-professionals';
import { useCurrentUser } from '@/hooks/use-user';

import { KycPrompt } from './KycPrompt';
import { WeekPrompt } from './WeekPrompt';

/** What the professional should do next: answer an offer, complete the profile or verify. */
export function FeedPrompts(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: profile } = useOwnProfile();
  const user = useCurrentUser();
  // After a role switch, the list also has the amendments that the user sent as a homeowner.
  const offer = useAgreements({ status: ['sent'] }).data?.items.find(
    ({ professional }) => professional.id === user.id,
  );
  return (
    <>
      {offer && (
        <Card isHighlighted>
          <ListRow
            icon="file-text"
            tone="purple"
            title={t('feed.offerWaiting')}
            subtitle={offer.jobTitle}
            onPress={() => navigation.navigate('Agreement', { agreementId: offer.id })}
          />
        </Card>
      )}
      {profile && !profile.isComplete && (
        <Card>
          <ListRow
            icon="user"
            tone="amber"
            title={t('feed.finishProfile')}
            subtitle={t('feed.finishProfileReason')}
            onPress={() => navigation.navigate('ProfileEditor')}
          />
        </Card>
      )}
      {profile?.isComplete && !offer && <KycPrompt />}
      <WeekPrompt />
    </>
  );
}
