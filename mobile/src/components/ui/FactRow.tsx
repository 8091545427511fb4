import type { ReactNode } from 'react';

import type { Tone } from '@/theme';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Row, Stack } from './Layout';
import { Text } from './Text';

interface FactRowProps {
  icon: IconName;
  tone?: Tone;
  label: string;
  text: string;
}

export function FactRow({ icon, tone, label, text }: FactRowProps): ReactNode {
  return (
    <Row gap="md" accessible>
      <IconTile icon={icon} tone={tone} />
      <Stack isFlexible>
        <Text variant="caption" color="muted">
          {label}
        </Text>
        <Text variant="bodyStrong">{text}</Text>
      </Stack>
    </Row>
  );
}
