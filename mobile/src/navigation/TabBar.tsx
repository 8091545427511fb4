import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { CountBadge } from '@/components/ui/CountBadge';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { createThemedStyles, RADIUS, SPACING } from '@/theme';

import type { TabParamList } from './types';

const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  Home: 'home',
  MyJobs: 'briefcase',
  MyApplications: 'briefcase',
  Chats: 'message-circle',
  Settings: 'settings',
};

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom + SPACING.xs }]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParamList;
        const isSelected = index === state.index;
        const badgeCount = Number(descriptors[route.key]?.options.tabBarBadge ?? 0);
        return (
          <Pressable
            key={route.key}
            role="tab"
            aria-label={t(`tabs.${name}`)}
            aria-valuetext={badgeCount > 0 ? String(badgeCount) : undefined}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name, route.params)}
            style={({ pressed }) => [styles.tab, (isSelected || pressed) && styles.selected]}
          >
            <View>
              <Icon name={TAB_ICONS[name]} size={22} color={isSelected ? 'blue' : 'muted'} />
              <View style={styles.badge}>
                <CountBadge count={badgeCount} />
              </View>
            </View>
            <Text
              variant="pill"
              color={isSelected ? 'blue' : 'muted'}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {t(`tabs.${name}`)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    padding: SPACING.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  // A tab is as wide as its label needs, because labels differ greatly between languages.
  tab: {
    minHeight: 56,
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.sheet,
  },
  badge: { position: 'absolute', top: -6, start: 14, width: 48, alignItems: 'flex-start' },
  selected: { backgroundColor: colors.tint.blue },
}));
