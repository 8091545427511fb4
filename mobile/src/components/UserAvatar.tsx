import { Image } from 'expo-image';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { createAuthHeaders } from '@/api/client';
import type { PartyResponse } from '@/api/schema';
import { useAuth } from '@/providers/AuthProvider';
import { useServices } from '@/providers/services-context';

import { Avatar } from './ui/Avatar';

/** Shows the initials until the photo, if there is one, has loaded. */
export function UserAvatar({ user, size }: { user: PartyResponse; size?: number }): ReactNode {
  return (
    <Avatar name={user.displayName} size={size}>
      {user.photoUrl !== null && <ProfilePhoto photoUrl={user.photoUrl} />}
    </Avatar>
  );
}

function ProfilePhoto({ photoUrl }: { photoUrl: string }): ReactNode {
  const { apiUrl } = useServices();
  const { token } = useAuth();
  const source = useMemo(
    () => ({ uri: apiUrl + photoUrl, headers: createAuthHeaders(token) }),
    [apiUrl, photoUrl, token],
  );
  return <Image testID="profile-photo" source={source} style={StyleSheet.absoluteFill} />;
}
