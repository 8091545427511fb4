import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { AgreementTerms } from '@/api/schema';
import { Card } from '@/components/ui/Card';
import { Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useAgreements } from '@/hooks/use-agreements';
import { compareTerms } from '@/lib/agreements';

interface AmendmentChangesProps {
  applicationId: string;
  terms: AgreementTerms;
}

/** Lists what an amendment changes, so that a raise cannot hide longer hours. */
export function AmendmentChanges({ applicationId, terms }: AmendmentChangesProps): ReactNode {
  const { t } = useTranslation();
  const signedVersion = useAgreements({ applicationId }).data?.items.find(
    ({ status }) => status === 'accepted',
  );
  if (!signedVersion) return null;
  return (
    <Card isHighlighted>
      <Text variant="sectionTitle" role="heading">
        {t('amendment.changes')}
      </Text>
      {compareTerms(signedVersion.terms, terms).map(({ name, previousText, text }) => (
        <Stack key={name} accessible>
          <Text variant="caption" color="muted">
            {t(`terms.${name}`)}
          </Text>
          <Text color="muted" style={styles.previous}>
            {previousText}
          </Text>
          <Text variant="bodyStrong">{text}</Text>
        </Stack>
      ))}
      <Text variant="caption" color="muted">
        {t('amendment.staysInForce')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ previous: { textDecorationLine: 'line-through' } });
