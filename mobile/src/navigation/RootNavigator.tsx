import type { ReactNode } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';

import { QueryPlaceholder } from '@/components/QueryView';
import { useUserQuery } from '@/hooks/use-user';
import { useAuth } from '@/providers/AuthProvider';
import { ChatProvider } from '@/providers/ChatProvider';
import { createThemedStyles, SPACING } from '@/theme';

import { MainNavigator } from './MainNavigator';
import { OnboardingNavigator, SignInNavigator } from './OnboardingNavigators';

export function RootNavigator(): ReactNode {
  const { token } = useAuth();
  return token ? <SignedInNavigator token={token} /> : <SignInNavigator />;
}

function SignedInNavigator({ token }: { token: string }): ReactNode {
  const styles = useStyles();
  const userQuery = useUserQuery();
  if (!userQuery.data) {
    return (
      <SafeAreaView style={styles.placeholder}>
        <QueryPlaceholder query={userQuery} />
      </SafeAreaView>
    );
  }
  const { role } = userQuery.data;
  if (!role) return <OnboardingNavigator />;
  return (
    <ChatProvider token={token}>
      <MainNavigator key={role} role={role} />
    </ChatProvider>
  );
}

const useStyles = createThemedStyles((colors) => ({
  placeholder: {
    flex: 1,
    justifyContent: 'center',
    padding: SPACING.lg,
    backgroundColor: colors.page,
  },
}));
