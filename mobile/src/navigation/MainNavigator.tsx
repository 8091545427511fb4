import type { ReactNode } from 'react';

import type { Role } from '@/api/schema';
import { useLanguageSync } from '@/hooks/use-language-sync';
import { useDeviceTokenRegistration } from '@/hooks/use-push';
import { AgreementEditorScreen } from '@/screens/agreements/AgreementEditorScreen';
import { AgreementScreen } from '@/screens/agreements/AgreementScreen';
import { AgreementsScreen } from '@/screens/agreements/AgreementsScreen';
import { ApplicantsScreen } from '@/screens/applications/ApplicantsScreen';
import { AttachmentPreviewScreen } from '@/screens/chats/AttachmentPreviewScreen';
import { ChatScreen } from '@/screens/chats/ChatScreen';
import { MediaViewerScreen } from '@/screens/chats/MediaViewerScreen';
import { JobDetailScreen } from '@/screens/job-detail/JobDetailScreen';
import {
  EditJobScreen,
  PostJobScreen,
  RepostJobScreen,
} from '@/screens/job-editor/JobEditorScreens';
import { KycScreen } from '@/screens/kyc/KycScreen';
import { MyWeekScreen } from '@/screens/my-week/MyWeekScreen';
import { NotificationsScreen } from '@/screens/notifications/NotificationsScreen';
import { ProfessionalProfileScreen } from '@/screens/professionals/ProfessionalProfileScreen';
import { ProfessionalSearchScreen } from '@/screens/professionals/ProfessionalSearchScreen';
import { ProfileEditorScreen } from '@/screens/profile-editor/ProfileEditorScreen';
import { AccountDetailsScreen } from '@/screens/settings/AccountDetailsScreen';
import { BlockedUsersScreen } from '@/screens/settings/BlockedUsersScreen';
import { DeleteAccountScreen } from '@/screens/settings/DeleteAccountScreen';
import { PrivacyNoticeScreen } from '@/screens/settings/PrivacyNoticeScreen';
import { PushSettingsScreen } from '@/screens/settings/PushSettingsScreen';
import { SwitchRoleScreen } from '@/screens/settings/SwitchRoleScreen';

import { LINKING } from './linking';
import { RootStack, StackScreen } from './RootStack';
import { TabNavigator } from './TabNavigator';

export function MainNavigator({ role }: { role: Role }): ReactNode {
  useLanguageSync();
  useDeviceTokenRegistration();
  return (
    <RootStack linking={LINKING}>
      <StackScreen name="Tabs" component={TabNavigator} />
      <StackScreen name="Notifications" component={NotificationsScreen} />
      <StackScreen name="PrivacyNotice" component={PrivacyNoticeScreen} />
      <StackScreen name="JobDetail" component={JobDetailScreen} />
      <StackScreen name="Applicants" component={ApplicantsScreen} />
      <StackScreen name="ProfessionalProfile" component={ProfessionalProfileScreen} />
      <StackScreen name="Agreements" component={AgreementsScreen} />
      <StackScreen name="Agreement" component={AgreementScreen} />
      <StackScreen name="AgreementEditor" component={AgreementEditorScreen} />
      <StackScreen name="Chat" component={ChatScreen} />
      <StackScreen name="AttachmentPreview" component={AttachmentPreviewScreen} />
      <StackScreen name="MediaViewer" component={MediaViewerScreen} />
      <StackScreen name="MyWeek" component={MyWeekScreen} />
      <StackScreen name="Kyc" component={KycScreen} />
      <StackScreen name="AccountDetails" component={AccountDetailsScreen} />
      <StackScreen name="PushSettings" component={PushSettingsScreen} />
      <StackScreen name="BlockedUsers" component={BlockedUsersScreen} />
      <StackScreen name="SwitchRole" component={SwitchRoleScreen} />
      <StackScreen name="DeleteAccount" component={DeleteAccountScreen} />
      {role === 'homeowner' ? (
        <>
          <StackScreen name="PostJob" component={PostJobScreen} />
          <StackScreen name="EditJob" component={EditJobScreen} />
          <StackScreen name="RepostJob" component={RepostJobScreen} />
          <StackScreen name="ProfessionalSearch" component={ProfessionalSearchScreen} />
        </>
      ) : (
        <StackScreen name="ProfileEditor" component={ProfileEditorScreen} />
      )}
    </RootStack>
  );
}
