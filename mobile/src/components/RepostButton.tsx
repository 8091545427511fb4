import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from './ui/Button';

interface RepostButtonProps extends Pick<ButtonProps, 'isCompact' | 'variant'> {
  jobId: string;
}

/** Opens the form for a new job, with the values of the job `jobId`. */
export function RepostButton({ jobId, ...buttonProps }: RepostButtonProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      {...buttonProps}
      icon="copy"
      label={t('myJobs.postAgain')}
      onPress={() => navigation.navigate('RepostJob', { jobId })}
    />
  );
}
