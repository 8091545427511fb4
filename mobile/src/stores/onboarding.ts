import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Role } from '@/api/schema';

import { ACCOUNT_KEY_PREFIX } from './storage-keys';

/** The answers given so far, from which an interrupted onboarding resumes. */
export interface OnboardingAnswers {
  role: Role | null;
  /** Set together with the consent, which the same step asks for. */
  displayName: string | null;
}

export const useOnboardingStore = create<OnboardingAnswers>()(
  persist((): OnboardingAnswers => ({ role: null, displayName: null }), {
    name: `${ACCOUNT_KEY_PREFIX}onboarding`,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);
