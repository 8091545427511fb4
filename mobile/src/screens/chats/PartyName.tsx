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
  const { isVerified } = party;
  return (
    <Row isFlexible gap="xs">
      <Text variant="button" numberOfLines={1}>
        {formatPartyName(party)}
      </Text>
      {isVerified !== null && (
        <View
          accessible
          role="img"
          aria-label={isVerified ? t('profile.verified') : t('profile.notVerified')}
        >
          <Icon
            name={isVerified ? 'check-decagram' : 'shield-off'}
            size={16}
            color={isVerified ? 'green' : 'muted'}
          />
        </View>
      )}
    </Row>
  );
}
