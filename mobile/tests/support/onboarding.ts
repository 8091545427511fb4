import { screen } from '@testing-library/react-native';
import { t } from 'i18next';

import { fetchOtpCode } from '@dev/support/accounts';

import { API_URL } from './accounts';
import { enterText, pressButton, pressCard, pressRole } from './app';

/** Completes the phone step and returns the code that the server sent. */
export async function requestCode(phone: string) {
  await enterText(t('onboarding.phoneLabel'), phone);
  await pressButton(t('onboarding.sendCode'));
  await screen.findByLabelText(t('onboarding.codeLabel'));
  return fetchOtpCode(API_URL, encodeURIComponent(phone));
}

export async function completeSignIn(phone: string) {
  await enterText(t('onboarding.codeLabel'), await requestCode(phone));
}

export async function completeRoleAndName(role: 'homeowner' | 'professional', displayName: string) {
  await pressCard(t(`roles.${role}.choice`));
  await enterText(t('onboarding.nameLabel'), displayName);
  await pressRole('checkbox', t('onboarding.consent'));
  await pressButton(t('common.continue'));
}

export async function completeLocationByGps() {
  await pressButton(t('area.useGps'));
  await screen.findByText(t('area.setByGps'));
  await pressButton(t('onboarding.finish'));
}
