import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { t as translate } from 'i18next';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { PartyResponse } from '@/api/schema';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useCreateReport } from '@/hooks/use-moderation';
import { REPORT_NOTE_LENGTH } from '@/lib/chat-limits';
import { createTextSchema } from '@/lib/field-schemas';
import { formatPartyName } from '@/lib/parties';

import { ErrorNotice } from './ErrorNotice';
import { BottomSheet, type SheetProps } from './ui/BottomSheet';
import { Button } from './ui/Button';
import { SingleChoiceField } from './ui/ChoiceFields';
import { FormField } from './ui/FormField';
import { TextField } from './ui/TextField';
import { showToast } from './ui/ToastHost';

const REPORT_REASONS = [
  'harassment',
  'fraud',
  'fake_profile',
  'unsafe',
  'underage',
  'other',
] as const;

const reportSchema = z.object({
  reason: z.enum(REPORT_REASONS, { error: () => translate('validation.chooseOne') }),
  note: createTextSchema(REPORT_NOTE_LENGTH),
});

interface ReportSheetProps extends SheetProps {
  user: PartyResponse;
  jobId?: string | null;
}

export function ReportSheet({ user, jobId, ...sheetProps }: ReportSheetProps): ReactNode {
  const { t } = useTranslation();
  const createReport = useCreateReport();
  // A retry after a lost response keeps the id, and so files no second report.
  const [id, setId] = useState(randomUUID);
  const { control, formState, handleSubmit, reset } = useForm({
    resolver: zodResolver(reportSchema),
    defaultValues: { note: '' },
  });
  useDiscardGuard(formState.dirtyFields.note === true);
  const options = REPORT_REASONS.map((value) => ({ value, label: t(`report.reasons.${value}`) }));

  const sendReport = handleSubmit((values) =>
    createReport.mutate(
      { ...values, id, jobId, targetUserId: user.id },
      {
        onSuccess() {
          sheetProps.onClose();
          showToast(t('report.sent'));
          setId(randomUUID());
          reset();
        },
      },
    ),
  );

  return (
    <BottomSheet
      {...sheetProps}
      title={t('report.title', { name: formatPartyName(user) })}
      footer={
        <>
          <ErrorNotice error={createReport.error} />
          <Button
            variant="danger"
            icon="flag"
            label={t('report.send')}
            isPending={createReport.isPending}
            onPress={sendReport}
          />
        </>
      }
    >
      <FormField control={control} name="reason">
        {(input) => <SingleChoiceField {...input} label={t('common.reason')} options={options} />}
      </FormField>
      <FormField control={control} name="note">
        {(input) => (
          <TextField {...input} label={t('common.optionalNote')} hint={t('report.hint')} />
        )}
      </FormField>
    </BottomSheet>
  );
}
