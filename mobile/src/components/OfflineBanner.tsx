import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/hooks/use-is-online';
import { createThemedStyles, SPACING } from '@/theme';

import { Icon } from './ui/Icon';
import { Row } from './ui/Layout';
import { Text } from './ui/Text';

export function OfflineBanner(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  if (useIsOnline()) return null;
  return (
    <Row justify="center" aria-live="polite" style={styles.banner}>
      <Icon name="cloud-off" size={16} color="secondary" />
      <Text variant="label" color="secondary">
        {t('common.offline')}
      </Text>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: { paddingHorizontal: SPACING.lg, paddingVertical: 6, backgroundColor: colors.border },
}));
