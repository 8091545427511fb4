import {
  createContext,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';

import { createApiClient, type ApiClient } from '@/api/client';
import { useRequiredContext } from '@/lib/use-required-context';
import { clearAccountData } from '@/stores/account-data';

import { useServices } from './services-context';

interface Auth {
  token: string | null;
  api: ApiClient;
  startSession: (token: string) => Promise<void>;
  /** Forgets the token and everything that this phone stores about the account. */
  endSession: () => void;
}

const AuthContext = createContext<Auth | null>(null);

export function AuthProvider({
  initialToken,
  children,
}: PropsWithChildren<{ initialToken: string | null }>): ReactNode {
  const services = useServices();
  const [{ token, hasEnded }, setSession] = useState({ token: initialToken, hasEnded: false });

  // An effect, so that the signed-in screens have unmounted and can store nothing afterwards.
  useEffect(() => {
    if (hasEnded) void clearAccountData(services);
  }, [hasEnded, services]);

  const auth = useMemo((): Auth => {
    async function startSession(newToken: string): Promise<void> {
      await clearAccountData(services);
      await services.tokenStorage.writeToken(newToken);
      setSession({ token: newToken, hasEnded: false });
    }

    function endSession(): void {
      // A late 401 for an earlier token must not end the current session.
      setSession((session) =>
        session.token === token ? { token: null, hasEnded: true } : session,
      );
    }

    const api = createApiClient({ baseUrl: services.apiUrl, token, onUnauthorized: endSession });
    return { token, api, startSession, endSession };
  }, [services, token]);

  // The key discards all component state, the query cache included, when the account changes.
  return (
    <AuthContext key={token} value={auth}>
      {children}
    </AuthContext>
  );
}

export function useAuth(): Auth {
  return useRequiredContext(AuthContext, 'AuthContext');
}

export function useApi(): ApiClient {
  return useAuth().api;
}
