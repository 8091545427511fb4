import {
  createAccount,
  fetchOtpCode,
  generatePhoneNumber,
  markAccountIdle,
  signIn,
} from '../../support/accounts';
import type { Scene, SceneContext, SceneControls } from '../scene';

async function openPhoneStep({ page, t }: SceneControls): Promise<void> {
  await page
    .getByRole('button', { name: t('common.continue') })
    .first()
    .click();
}

async function openCodeStep(controls: SceneControls, phone = generatePhoneNumber()): Promise<void> {
  const { page, t, pressButton } = controls;
  await openPhoneStep(controls);
  await page.getByLabel(t('onboarding.phoneLabel')).fill(phone);
  await pressButton(t('onboarding.sendCode'));
  await page.getByLabel(t('onboarding.codeLabel')).fill('482');
}

async function openNameStep({ page, t }: SceneControls): Promise<void> {
  await page.getByText(t('roles.homeowner.choice'), { exact: true }).click();
  await page.getByLabel(t('onboarding.nameLabel'), { exact: true }).fill('Ananya Rao');
  await page.getByRole('checkbox').click();
}

async function openLocationStep(controls: SceneControls): Promise<void> {
  const { page, t, pressButton } = controls;
  await openNameStep(controls);
  await pressButton(t('common.continue'));
  await page.getByLabel(t('area.label'), { exact: true }).fill('Koram');
}

async function openIdleQuestion(controls: SceneControls, apiUrl: string): Promise<void> {
  const { phone } = await createAccount(apiUrl, {
    role: 'homeowner',
    displayName: 'Meera',
    location: { lat: 26.85, lng: 80.95 },
  });
  await markAccountIdle(apiUrl, phone);
  await openCodeStep(controls, phone);
  await controls.page
    .getByLabel(controls.t('onboarding.codeLabel'))
    .fill(await fetchOtpCode(apiUrl, phone));
}

export async function createScenes({ apiUrl }: SceneContext): Promise<Scene[]> {
  const account = await signIn(apiUrl);
  return [
    { name: 'onboarding-language' },
    { name: 'onboarding-phone', interact: openPhoneStep },
    { name: 'onboarding-code', interact: openCodeStep },
    { name: 'onboarding-idle-account', interact: (controls) => openIdleQuestion(controls, apiUrl) },
    { name: 'onboarding-role', account },
    { name: 'onboarding-name', account, interact: openNameStep },
    { name: 'onboarding-location', account, interact: openLocationStep },
  ];
}
