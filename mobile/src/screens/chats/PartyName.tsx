import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ConversationParty } from '@/api/schema';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { formatPartyName } from '@/lib/parties';

/** One line with the name and the verified badge. It takes the remaining width of a `Row`. */
export function PartyName({ party }: { party: ConversationParty }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row isFlexible gap="xs">
      <Text variant="button" numberOfLines={1}>
        {formatPartyName(party)}
      </Text>
      {party.isVerified && (
        <View accessible role="img" aria-label={t('profile.verified')}>
          <Icon name="check-decagram" size={16} color="green" />
        </View>
      )}
    </Row>
  );
}
