import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';

const TOPICS = [
  { name: 'stored', icon: 'database' },
  { name: 'phone', icon: 'smartphone' },
  { name: 'location', icon: 'map-pin' },
  { name: 'visible', icon: 'eye' },
  { name: 'money', icon: 'currency-inr' },
] as const;

export function PrivacyNoticeScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('privacy.title')}>
      <ScrollBody>
        {TOPICS.map(({ name, icon }) => (
          <Row key={name} gap="md" align="flex-start">
            <IconTile icon={icon} />
            <Text>{t(`privacy.${name}`)}</Text>
          </Row>
        ))}
      </ScrollBody>
    </Screen>
  );
}
