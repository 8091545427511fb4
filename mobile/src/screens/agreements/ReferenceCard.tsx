import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReferenceContent } from '@/api/schema';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { Row } from '@/components/ui/Layout';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { useReferences } from '@/hooks/use-references';

import { ReferenceForm } from './ReferenceForm';

export function ReferenceCard({ agreementId }: { agreementId: string }): ReactNode {
  const { t } = useTranslation();
  const { data: references } = useReferences(agreementId);
  if (!references) return null;
  const { canWrite, availableTags, own, received } = references;
  if (!canWrite && !own && !received) return null;
  return (
    <Card>
      <Text variant="sectionTitle" role="heading">
        {t('references.title')}
      </Text>
      {canWrite && <ReferenceForm agreementId={agreementId} availableTags={availableTags} />}
      {own && <ReferencePills label={t('references.own')} reference={own} />}
      {received ? (
        <ReferencePills label={t('references.received')} reference={received} />
      ) : (
        <Text variant="caption" color="muted">
          {t('references.hidden')}
        </Text>
      )}
    </Card>
  );
}

function ReferencePills({
  label,
  reference,
}: {
  label: string;
  reference: ReferenceContent;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Field label={label}>
      <Row canWrap>
        {reference.tags.map((tag) => (
          <Pill key={tag} tone="green" label={t(`referenceTags.${tag}`)} />
        ))}
        {reference.wouldWorkAgain ? (
          <Pill tone="green" icon="thumbs-up" label={t('references.wouldWorkAgain')} />
        ) : (
          <Pill label={t('references.wouldNotWorkAgain')} />
        )}
      </Row>
    </Field>
  );
}
