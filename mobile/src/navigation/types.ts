import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Category, MediaResponse } from '@/api/schema';
import type { LocalFile } from '@/lib/media';

export const JOB_GROUPS = ['open', 'hired', 'closed'] as const;

export type TabParamList = {
  Home: undefined;
  MyJobs: { group: (typeof JOB_GROUPS)[number] } | undefined;
  MyApplications: undefined;
  Chats: undefined;
  Settings: undefined;
};

export type RootParamList = {
  Language: undefined;
  Phone: undefined;
  Otp: { phone: string; resendAfterSeconds: number };

  Role: undefined;
  Name: undefined;
  Location: undefined;
  PrivacyNotice: undefined;

  Tabs: NavigatorScreenParams<TabParamList>;
  Notifications: undefined;
  Chat: { conversationId: string };
  AttachmentPreview: { conversationId: string; files: LocalFile[] };
  MediaViewer: { media: MediaResponse };
  PostJob: { category?: Category } | undefined;
  EditJob: { jobId: string };
  RepostJob: { jobId: string };
  JobDetail: { jobId: string };
  Applicants: { jobId: string };
  ProfessionalSearch: { category: Category; jobId?: string };
  ProfessionalProfile: { professionalId: string; jobId?: string };
  ProfileEditor: undefined;
  MyWeek: undefined;
  Kyc: undefined;
  AccountDetails: undefined;
  PushSettings: undefined;
  BlockedUsers: undefined;
  SwitchRole: undefined;
  DeleteAccount: undefined;
  Agreements: undefined;
  Agreement: { agreementId: string };
  AgreementEditor: { applicationId: string };
};

export type ScreenProps<Name extends keyof RootParamList> = NativeStackScreenProps<
  RootParamList,
  Name
>;
export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  ScreenProps<'Tabs'>
>;

type AppParamList = RootParamList;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Types useNavigation.
    interface RootParamList extends AppParamList {}
  }
}
