import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import type { KycResponse } from '@/api/schema';
import { ErrorNotice } from '@/components/ErrorNotice';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useKyc, useStartKyc } from '@/hooks/use-kyc';
import { useServices } from '@/providers/services-context';

import { KycStatusView } from './KycStatusView';

const START_LABEL_KEYS = {
  none: 'kyc.start',
  pending: 'kyc.reopen',
  failed: 'common.retry',
} as const;

export function KycScreen(): ReactNode {
  const { t } = useTranslation();
  const { ConsentView } = useServices();
  const query = useKyc();
  const startKyc = useStartKyc();
  const [consentUrl, setConsentUrl] = useState<string>();

  function closeConsentPage(): void {
    setConsentUrl(undefined);
    void query.refetch();
  }

  function renderFooter({ isAvailable, status, lockedUntil }: KycResponse): ReactNode {
    if (!isAvailable || status === 'verified' || lockedUntil) return null;
    return (
      <>
        <ErrorNotice error={startKyc.error} />
        {status === 'pending' && (
          <Button
            label={t('kyc.checkAgain')}
            isPending={query.isFetching}
            onPress={query.refetch}
          />
        )}
        <Button
          variant={status === 'pending' ? 'ghost' : 'primary'}
          label={t(START_LABEL_KEYS[status])}
          isPending={startKyc.isPending}
          onPress={() => startKyc.mutate(undefined, { onSuccess: (url) => setConsentUrl(url) })}
        />
      </>
    );
  }

  if (consentUrl) {
    return (
      <Screen title={t('kyc.title')} onBack={closeConsentPage}>
        <KeyboardAvoidingView behavior="padding" style={styles.consentPage}>
          <ConsentView
            url={consentUrl}
            onReturn={closeConsentPage}
            renderError={() => (
              <EmptyState
                icon="cloud-off"
                tone="muted"
                title={t('errors.offline')}
                action={{ label: t('common.back'), onPress: closeConsentPage }}
              />
            )}
          />
        </KeyboardAvoidingView>
      </Screen>
    );
  }
  return (
    <Screen title={t('kyc.title')}>
      <QueryView query={query}>
        {(kyc) => (
          <ScrollBody footer={renderFooter(kyc)}>
            <KycStatusView kyc={kyc} />
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ consentPage: { flex: 1 } });
