import type { ReactNode } from 'react';

import { QueryPlaceholder } from '@/components/QueryView';
import { CenteredPage } from '@/components/ui/CenteredPage';
import { useUserQuery } from '@/hooks/use-user';
import { useAuth } from '@/providers/AuthProvider';
import { ChatProvider } from '@/providers/ChatProvider';

import { MainNavigator } from './MainNavigator';
import { OnboardingNavigator, SignInNavigator } from './OnboardingNavigators';

export function RootNavigator(): ReactNode {
  const { token } = useAuth();
  return token ? <SignedInNavigator token={token} /> : <SignInNavigator />;
}

function SignedInNavigator({ token }: { token: string }): ReactNode {
  const userQuery = useUserQuery();
  if (!userQuery.data) {
    return (
      <CenteredPage>
        <QueryPlaceholder query={userQuery} />
      </CenteredPage>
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
