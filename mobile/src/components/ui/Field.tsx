import type { PropsWithChildren, ReactNode } from 'react';

import { Stack } from './Layout';
import { Text } from './Text';
import { useAnnouncement } from './use-announcement';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

export function Field({ label, hint, error, children }: PropsWithChildren<FieldProps>): ReactNode {
  return (
    <Stack gap="sm">
      <Text variant="label">{label}</Text>
      {children}
      <FieldError message={error} />
      {hint !== undefined && (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      )}
    </Stack>
  );
}

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text variant="label" color="red" role="alert">
      {message}
    </Text>
  );
}
