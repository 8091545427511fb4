import type { TokenStorage } from '@/services/token-storage';

export function createMemoryTokenStorage(initialToken: string | null): TokenStorage {
  let storedToken = initialToken;
  return {
    async readToken() {
      return storedToken;
    },
    async writeToken(token) {
      storedToken = token;
    },
    async deleteToken() {
      storedToken = null;
    },
  };
}
