import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, type SheetProps } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';

interface IdleAccountSheetProps extends SheetProps {
  onAnswer: (isAccountOwner: boolean) => void;
}

/** Carriers reassign idle numbers, so an idle account may belong to the number's previous user. */
export function IdleAccountSheet({ onAnswer, ...sheetProps }: IdleAccountSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <BottomSheet
      {...sheetProps}
      title={t('idleAccount.title')}
      footer={
        <>
          <Button
            variant="outline"
            icon="user-check"
            label={t('idleAccount.mine')}
            onPress={() => onAnswer(true)}
          />
          <Button
            variant="outline"
            icon="user-plus"
            label={t('idleAccount.notMine')}
            onPress={() => onAnswer(false)}
          />
        </>
      }
    >
      <Text color="secondary">{t('errors.account_idle')}</Text>
    </BottomSheet>
  );
}
