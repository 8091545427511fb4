import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AVATAR_COLORS, RADIUS } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';

/** The children, such as a photo, are clipped to the circle. */
interface AvatarProps extends PropsWithChildren {
  name: string | null;
  size?: number;
}

function getInitials(name: string): string {
  const initials = name.split(/\s+/, 2).map((word) => Array.from(word)[0] ?? '');
  // Two letters of an Indic script read as a word, and do not fit the circle.
  return (/^[a-z]/i.test(name) ? initials : initials.slice(0, 1)).join('').toUpperCase();
}

function chooseColor(name: string): string | undefined {
  const hash = Array.from(name).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_COLORS[hash % AVATAR_COLORS.length];
}

export function Avatar({ name, size = 48, children }: AvatarProps): ReactNode {
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, backgroundColor: chooseColor(name ?? '') },
      ]}
    >
      {name ? (
        <Text
          variant="button"
          color="onFill"
          allowFontScaling={false}
          style={{ fontSize: size * 0.38, lineHeight: size * 0.6 }}
        >
          {getInitials(name)}
        </Text>
      ) : (
        <Icon name="user" size={size / 2} color="onFill" />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.pill,
  },
});
