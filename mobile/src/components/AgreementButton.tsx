import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ApplicationResponse } from '@/api/schema';

import { Button, type ButtonProps } from './ui/Button';

interface AgreementButtonProps extends Pick<ButtonProps, 'isCompact' | 'variant'> {
  application: ApplicationResponse;
}

/** Opens the application's latest agreement. Renders nothing if none was sent. */
export function AgreementButton({ application, ...buttonProps }: AgreementButtonProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const agreement = application.latestAgreement;
  if (!agreement) return null;
  return (
    <Button
      {...buttonProps}
      icon="file-text"
      label={
        ['accepted', 'ended'].includes(agreement.status)
          ? t('agreement.view')
          : t('agreement.viewOffer')
      }
      onPress={() => navigation.navigate('Agreement', { agreementId: agreement.id })}
    />
  );
}
