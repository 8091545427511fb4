import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReferenceTag } from '@/api/schema';
import { ErrorNotice } from '@/components/ErrorNotice';
import { Button } from '@/components/ui/Button';
import { MultipleChoiceField, SingleChoiceField } from '@/components/ui/ChoiceFields';
import { useCreateReference } from '@/hooks/use-references';

interface ReferenceFormProps {
  agreementId: string;
  availableTags: ReferenceTag[];
}

export function ReferenceForm({ agreementId, availableTags }: ReferenceFormProps): ReactNode {
  const { t } = useTranslation();
  const [tags, setTags] = useState<ReferenceTag[]>([]);
  const [wouldWorkAgain, setWouldWorkAgain] = useState<boolean>();
  const createReference = useCreateReference(agreementId);
  return (
    <>
      <MultipleChoiceField
        label={t('references.tagsQuestion')}
        options={availableTags.map((value) => ({ value, label: t(`referenceTags.${value}`) }))}
        value={tags}
        onChange={setTags}
      />
      <SingleChoiceField
        label={t('references.againQuestion')}
        hint={t('common.cannotUndo')}
        options={[
          { value: true, label: t('common.yes'), icon: 'thumbs-up' },
          { value: false, label: t('common.no'), icon: 'thumbs-down' },
        ]}
        value={wouldWorkAgain}
        onChange={setWouldWorkAgain}
      />
      <ErrorNotice error={createReference.error} />
      <Button
        label={t('references.send')}
        isDisabled={wouldWorkAgain === undefined}
        isPending={createReference.isPending}
        onPress={() => createReference.mutate({ tags, wouldWorkAgain: wouldWorkAgain === true })}
      />
    </>
  );
}
