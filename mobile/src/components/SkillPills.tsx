import type { ReactNode } from 'react';

import { formatSkill } from '@/lib/categories';

import { Row } from './ui/Layout';
import { Pill } from './ui/Pill';

export function SkillPills({ skills }: { skills: string[] }): ReactNode {
  if (skills.length === 0) return null;
  return (
    <Row canWrap>
      {skills.map((skill) => (
        <Pill key={skill} tone="blue" icon="check" label={formatSkill(skill)} />
      ))}
    </Row>
  );
}
