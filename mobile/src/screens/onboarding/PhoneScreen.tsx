import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { IconLine } from '@/components/ui/IconLine';
import { TextField } from '@/components/ui/TextField';
import { useRequestOtp } from '@/hooks/use-auth-mutations';
import { translateError } from '@/i18n/translate-error';
import type { ScreenProps } from '@/navigation/types';

import { OnboardingStep } from './OnboardingStep';

export function PhoneScreen({ navigation }: ScreenProps<'Phone'>): ReactNode {
  const { t } = useTranslation();
  // Sent as typed. The server alone decides what is a valid number.
  const [phone, setPhone] = useState('');
  const requestOtp = useRequestOtp();

  function sendCode(): void {
    requestOtp.mutate(phone, {
      onSuccess: ({ resendAfterSeconds }) =>
        navigation.navigate('Otp', { phone, resendAfterSeconds }),
    });
  }

  return (
    <OnboardingStep
      icon="smartphone"
      title={t('onboarding.phoneTitle')}
      subtitle={t('onboarding.phoneSubtitle')}
      footer={
        <Button
          label={t('onboarding.sendCode')}
          isPending={requestOtp.isPending}
          onPress={sendCode}
        />
      }
    >
      <TextField
        label={t('onboarding.phoneLabel')}
        prefix="+91"
        keyboardType="phone-pad"
        autoComplete="tel"
        autoFocus
        value={phone}
        onChange={setPhone}
        onSubmitEditing={sendCode}
        error={requestOtp.error ? translateError(requestOtp.error) : undefined}
      />
      <IconLine icon="lock" text={t('onboarding.phonePrivate')} />
    </OnboardingStep>
  );
}
