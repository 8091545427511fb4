import type { ReactNode } from 'react';

import type { PartyResponse } from '@/api/schema';

import { Avatar } from './ui/Avatar';

export function UserAvatar({ user, size }: { user: PartyResponse; size?: number }): ReactNode {
  return <Avatar name={user.displayName} size={size} />;
}
