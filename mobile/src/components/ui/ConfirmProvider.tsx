import {
  createContext,
  useCallback,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';

import { useRequiredContext } from '@/lib/use-required-context';

import { GlobalBottomSheet } from './BottomSheet';
import { Button } from './Button';
import { Text } from './Text';

export interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type Confirm = (options: ConfirmOptions) => Promise<boolean>;
type ConfirmRequest = ConfirmOptions & { resolve: (isConfirmed: boolean) => void };

const ConfirmContext = createContext<Confirm | null>(null);

export function ConfirmProvider({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const [request, setRequest] = useState<ConfirmRequest>();
  const confirm = useCallback<Confirm>(
    (options) => new Promise((resolve) => setRequest({ ...options, resolve })),
    [],
  );

  function resolveRequest(isConfirmed: boolean): void {
    request?.resolve(isConfirmed);
    setRequest(undefined);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {request && (
        <GlobalBottomSheet
          isVisible
          title={request.title}
          onClose={() => resolveRequest(false)}
          footer={
            <>
              <Button
                label={request.confirmLabel}
                variant={request.isDestructive ? 'danger' : 'primary'}
                onPress={() => resolveRequest(true)}
              />
              <Button
                label={request.cancelLabel ?? t('common.cancel')}
                variant="outline"
                onPress={() => resolveRequest(false)}
              />
            </>
          }
        >
          <Text color="secondary">{request.message}</Text>
        </GlobalBottomSheet>
      )}
    </ConfirmContext>
  );
}

/** Do not call the result while another sheet is open: iOS presents one modal at a time. */
export function useConfirm(): Confirm {
  return useRequiredContext(ConfirmContext, 'ConfirmContext');
}
