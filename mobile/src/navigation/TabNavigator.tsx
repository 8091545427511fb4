import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { useCurrentUser } from '@/hooks/use-user';
import { MyApplicationsScreen } from '@/screens/applications/MyApplicationsScreen';
import { HomeScreen } from '@/screens/home/HomeScreen';
import { JobFeedScreen } from '@/screens/job-feed/JobFeedScreen';
import { MyJobsScreen } from '@/screens/my-jobs/MyJobsScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';

import { TabBar } from './TabBar';
import { TopBar } from './TopBar';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactNode {
  const { role } = useCurrentUser();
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
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
