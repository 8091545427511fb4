import type { InitialState } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { LanguageScreen } from '@/screens/onboarding/LanguageScreen';
import { LocationScreen } from '@/screens/onboarding/LocationScreen';
import { NameScreen } from '@/screens/onboarding/NameScreen';
import { OtpScreen } from '@/screens/onboarding/OtpScreen';
import { PhoneScreen } from '@/screens/onboarding/PhoneScreen';
import { RoleScreen } from '@/screens/onboarding/RoleScreen';
import { PrivacyNoticeScreen } from '@/screens/settings/PrivacyNoticeScreen';
import { useOnboardingStore } from '@/stores/onboarding';

import { RootStack, StackScreen } from './RootStack';

export function SignInNavigator(): ReactNode {
  return (
    <RootStack>
      <StackScreen name="Language" component={LanguageScreen} />
      <StackScreen name="Phone" component={PhoneScreen} />
      <StackScreen name="Otp" component={OtpScreen} />
    </RootStack>
  );
}

/** Returns the stack of answered steps with the first unanswered step on top. */
function getResumedState(): InitialState {
  const { role, displayName } = useOnboardingStore.getState();
  const routes = [{ name: 'Role' }];
  if (role) routes.push({ name: 'Name' });
  if (displayName) routes.push({ name: 'Location' });
  return { routes };
}

export function OnboardingNavigator(): ReactNode {
  return (
    <RootStack initialState={getResumedState()}>
      <StackScreen name="Role" component={RoleScreen} />
      <StackScreen name="Name" component={NameScreen} />
      <StackScreen name="Location" component={LocationScreen} />
      <StackScreen name="PrivacyNotice" component={PrivacyNoticeScreen} />
    </RootStack>
  );
}
