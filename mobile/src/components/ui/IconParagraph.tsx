import type { ReactNode } from 'react';

import type { Tone } from '@/theme';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Row } from './Layout';
import { Text } from './Text';

interface IconParagraphProps {
  icon: IconName;
  tone?: Tone;
  text: string;
}

export function IconParagraph({ icon, tone, text }: IconParagraphProps): ReactNode {
  return (
    <Row gap="md" align="flex-start">
      <IconTile icon={icon} tone={tone} />
      <Text>{text}</Text>
    </Row>
  );
}
