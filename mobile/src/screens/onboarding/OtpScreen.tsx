import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode, isRetryableError } from '@/api/errors';
import { ErrorNotice } from '@/components/ErrorNotice';
import { Button } from '@/components/ui/Button';
import { showToast } from '@/components/ui/ToastHost';
import { useRequestOtp, useVerifyOtp } from '@/hooks/use-auth-mutations';
import type { ScreenProps } from '@/navigation/types';

import { IdleAccountSheet } from './IdleAccountSheet';
import { OnboardingStep } from './OnboardingStep';
import { OTP_LENGTH, OtpInput } from './OtpInput';
import { useCountdown } from './use-countdown';

export function OtpScreen({ route }: ScreenProps<'Otp'>): ReactNode {
  const { t } = useTranslation();
  const { phone } = route.params;
  const [code, setCode] = useState('');
  const { remainingSeconds, restartCountdown } = useCountdown(route.params.resendAfterSeconds);
  const verifyOtp = useVerifyOtp();
  const requestOtp = useRequestOtp();
  const isAccountIdle = hasErrorCode(verifyOtp.error, 'account_idle');

  function submitCode(completeCode: string, isAccountOwner?: boolean): void {
    requestOtp.reset();
    verifyOtp.mutate(
      { phone, code: completeCode, isAccountOwner },
      {
        onError(error) {
          if (!isRetryableError(error) && !hasErrorCode(error, 'account_idle')) setCode('');
        },
      },
    );
  }

  function changeCode(newCode: string): void {
    setCode(newCode);
    if (newCode.length === OTP_LENGTH && newCode !== code) submitCode(newCode);
  }

  function resendCode(): void {
    verifyOtp.reset();
    requestOtp.mutate(phone, {
      onSuccess({ resendAfterSeconds }) {
        restartCountdown(resendAfterSeconds);
        showToast(t('onboarding.codeSent'));
      },
    });
  }

  return (
    <OnboardingStep
      icon="message-square"
      title={t('onboarding.codeTitle')}
      subtitle={t('onboarding.codeSubtitle', { phone })}
      footer={
        <Button
          label={t('common.continue')}
          isDisabled={code.length < OTP_LENGTH}
          isPending={verifyOtp.isPending}
          onPress={() => submitCode(code)}
        />
      }
    >
      <OtpInput value={code} onChange={changeCode} />
      {!isAccountIdle && <ErrorNotice error={verifyOtp.error ?? requestOtp.error} />}
      <Button
        variant="ghost"
        label={
          remainingSeconds > 0
            ? t('onboarding.resendIn', { seconds: remainingSeconds })
            : t('onboarding.resend')
        }
        isDisabled={remainingSeconds > 0}
        isPending={requestOtp.isPending}
        onPress={resendCode}
      />
      <IdleAccountSheet
        isVisible={isAccountIdle}
        onClose={verifyOtp.reset}
        onAnswer={(isAccountOwner) => submitCode(code, isAccountOwner)}
      />
    </OnboardingStep>
  );
}
