import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaView } from 'react-native-safe-area-context';

import { createThemedStyles, SPACING } from '@/theme';

import { OfflineBanner } from './OfflineBanner';
import { IconButton } from './ui/IconButton';
import { Row, Stack } from './ui/Layout';
import { Text } from './ui/Text';

interface ScreenProps extends PropsWithChildren {
  /** Text, or a component that takes its place. */
  title: ReactNode;
  headerEnd?: ReactNode;
  /** Replaces going back in the stack. */
  onBack?: () => void;
}

/** The frame of a screen outside the tabs: safe areas, a header and the offline banner. */
export function Screen({ title, headerEnd, onBack, children }: ScreenProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <SafeAreaView style={styles.screen}>
      <Row gap="xs" style={styles.header}>
        <IconButton
          icon="chevron-left"
          label={t('common.back')}
          onPress={onBack ?? navigation.goBack}
        />
        <Stack isFlexible>
          {typeof title === 'string' ? (
            <Text variant="cardTitle" role="heading">
              {title}
            </Text>
          ) : (
            title
          )}
        </Stack>
        <Row>{headerEnd}</Row>
      </Row>
      <OfflineBanner />
      {children}
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  header: {
    minHeight: 56,
    paddingStart: SPACING.xs,
    paddingEnd: SPACING.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
}));
