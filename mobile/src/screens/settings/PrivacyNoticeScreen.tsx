import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { Card } from '@/components/ui/Card';
import { IconParagraph } from '@/components/ui/IconParagraph';

import { GrievanceRow } from './GrievanceRow';

export function PrivacyNoticeScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('privacy.title')}>
      <ScrollBody>
        <IconParagraph icon="database" text={t('privacy.stored')} />
        <IconParagraph icon="smartphone" text={t('privacy.phone')} />
        <IconParagraph icon="map-pin" text={t('privacy.location')} />
        <IconParagraph icon="eye" text={t('privacy.visible')} />
        <IconParagraph icon="check-decagram" text={t('kyc.storedData')} />
        <IconParagraph icon="currency-inr" text={t('privacy.money')} />
        <IconParagraph icon="download" text={t('privacy.rights')} />
        <IconParagraph icon="file-text" text={t('privacy.keptByOthers')} />
        <IconParagraph icon="shield" text={t('privacy.keptForSafety')} />
        <Card>
          <GrievanceRow />
        </Card>
      </ScrollBody>
    </Screen>
  );
}
