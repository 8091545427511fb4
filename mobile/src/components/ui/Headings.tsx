import type { PropsWithChildren, ReactNode } from 'react';

import { Stack } from './Layout';
import { Text } from './Text';

export function PageHeading({ title, subtitle }: { title: string; subtitle?: string }): ReactNode {
  return (
    <Stack>
      <Text variant="pageTitle" role="heading">
        {title}
      </Text>
      {subtitle !== undefined && <Text color="muted">{subtitle}</Text>}
    </Stack>
  );
}

export function Section({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <Stack gap="sm">
      <Text variant="sectionTitle" role="heading">
        {title}
      </Text>
      {children}
    </Stack>
  );
}
