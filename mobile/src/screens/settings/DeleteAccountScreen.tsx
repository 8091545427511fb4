import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorNotice } from '@/components/ErrorNotice';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { Button } from '@/components/ui/Button';
import { IconParagraph } from '@/components/ui/IconParagraph';
import { Notice } from '@/components/ui/Notice';
import { TextField } from '@/components/ui/TextField';
import { useDeleteAccount } from '@/hooks/use-account';
import { extractDigits } from '@/lib/parse-digits';

/** A number, unlike a word, can be typed on the keyboard of any language. */
function generateConfirmationNumber(): string {
  return String(1000 + Math.floor(Math.random() * 9000));
}

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const [confirmationNumber] = useState(generateConfirmationNumber);
  const [typedText, setTypedText] = useState('');
  const deleteAccount = useDeleteAccount();
  return (
    <Screen title={t('deleteAccount.title')}>
      <ScrollBody
        footer={
          <>
            <ErrorNotice error={deleteAccount.error} />
            <Button
              variant="danger"
              icon="trash-2"
              label={t('deleteAccount.confirm')}
              isDisabled={extractDigits(typedText) !== confirmationNumber}
              isPending={deleteAccount.isPending}
              onPress={deleteAccount.mutate}
            />
          </>
        }
      >
        <Notice tone="red" icon="alert-triangle" message={t('common.cannotUndo')} />
        <IconParagraph icon="trash-2" tone="red" text={t('deleteAccount.removed')} />
        <IconParagraph icon="file-text" text={t('privacy.keptByOthers')} />
        <IconParagraph icon="shield" text={t('privacy.keptForSafety')} />
        <TextField
          label={t('deleteAccount.typeNumber', { number: confirmationNumber })}
          keyboardType="number-pad"
          value={typedText}
          onChange={setTypedText}
        />
      </ScrollBody>
    </Screen>
  );
}
