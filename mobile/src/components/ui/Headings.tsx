import type { PropsWithChildren, ReactNode } from 'react';

import { Button, type ButtonProps } from './Button';
import { Row, Stack } from './Layout';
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

interface PageHeadingWithActionProps {
  title: string;
  action: ButtonProps;
}

export function PageHeadingWithAction({ title, action }: PageHeadingWithActionProps): ReactNode {
  return (
    <Row canWrap justify="space-between">
      <PageHeading title={title} />
      <Stack>
        <Button isCompact {...action} />
      </Stack>
    </Row>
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
