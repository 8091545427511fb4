import type { PropsWithChildren, ReactNode } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';

import { createThemedStyles, SPACING } from '@/theme';

/** A full page outside the navigator. */
export function CenteredPage({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  return <SafeAreaView style={styles.page}>{children}</SafeAreaView>;
}

const useStyles = createThemedStyles((colors) => ({
  page: { flex: 1, justifyContent: 'center', padding: SPACING.lg, backgroundColor: colors.page },
}));
