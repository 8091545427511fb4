import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ApplicationResponse } from '@/api/schema';
import { ApplicationStatusPill } from '@/components/StatusPill';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { hasOpenOffer } from '@/lib/applications';
import { createThemedStyles, RADIUS } from '@/theme';

const STAGES = ['applied', 'shortlisted', 'sent', 'hired'] as const;

export function ApplicationProgress({
  application,
}: {
  application: ApplicationResponse;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const status = hasOpenOffer(application) ? 'sent' : application.status;
  const stage = STAGES.find((name) => name === status);
  return (
    <Card>
      <Row canWrap justify="space-between">
        <Text variant="bodyStrong">{t('job.yourApplication')}</Text>
        <ApplicationStatusPill application={application} />
      </Row>
      {stage && (
        <>
          <Row gap="xs">
            {STAGES.map((name, index) => (
              <View
                key={name}
                style={[styles.segment, index <= STAGES.indexOf(stage) && styles.reached]}
              />
            ))}
          </Row>
          <Text color="secondary">{t(`job.stages.${stage}`)}</Text>
        </>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  segment: { flex: 1, height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.border },
  reached: { backgroundColor: colors.primary },
}));
