import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { useConversations, useConversationSync } from '@/hooks/use-conversations';
import { usePickerRecovery } from '@/hooks/use-media-picker';
import { useCurrentUser } from '@/hooks/use-user';
import { MyApplicationsScreen } from '@/screens/applications/MyApplicationsScreen';
import { ChatsScreen } from '@/screens/chats/ChatsScreen';
import { HomeScreen } from '@/screens/home/HomeScreen';
import { JobFeedScreen } from '@/screens/job-feed/JobFeedScreen';
import { MyJobsScreen } from '@/screens/my-jobs/MyJobsScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';

import { TabBar } from './TabBar';
import { TopBar } from './TopBar';
import type { TabParamList } from './types';
import { usePushTaps } from './use-push-taps';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactNode {
  const { role } = useCurrentUser();
  const unreadCount = useConversations().data?.unreadCount;
  useConversationSync();
  usePickerRecovery();
  usePushTaps();
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ header: () => <TopBar /> }}
    >
      {role === 'homeowner' ? (
        <>
          <Tab.Screen name="Home" component={HomeScreen} />
          <Tab.Screen name="MyJobs" component={MyJobsScreen} />
        </>
      ) : (
        <>
          <Tab.Screen name="Home" component={JobFeedScreen} />
          <Tab.Screen name="MyApplications" component={MyApplicationsScreen} />
        </>
      )}
      <Tab.Screen name="Chats" component={ChatsScreen} options={{ tabBarBadge: unreadCount }} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
