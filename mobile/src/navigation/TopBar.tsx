import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Brand } from '@/components/Brand';
import { OfflineBanner } from '@/components/OfflineBanner';
import { IconButton } from '@/components/ui/IconButton';
import { Row, Stack } from '@/components/ui/Layout';
import { UserAvatar } from '@/components/UserAvatar';
import { useNotifications } from '@/hooks/use-notifications';
import { useCurrentUser } from '@/hooks/use-user';
import { MIN_TARGET_SIZE, SPACING } from '@/theme';

export function TopBar(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const unreadCount = useNotifications().data?.unreadCount;
  return (
    <SafeAreaView edges={['top']}>
      <Row gap="xs" style={styles.bar}>
        <Stack isFlexible>
          <Brand />
        </Stack>
        <IconButton
          icon="bell"
          label={t('notifications.title')}
          badgeCount={unreadCount}
          onPress={() => navigation.navigate('Notifications')}
        />
        <Pressable
          role="button"
          aria-label={t('tabs.Settings')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Settings' })}
          style={({ pressed }) => [styles.avatarButton, pressed && styles.pressed]}
        >
          <UserAvatar user={user} size={32} />
        </Pressable>
      </Row>
      <OfflineBanner />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 56, paddingStart: SPACING.lg, paddingEnd: SPACING.sm },
  avatarButton: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: { opacity: 0.6 },
});
