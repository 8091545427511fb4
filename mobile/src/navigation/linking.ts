import type { LinkingOptions } from '@react-navigation/native';

import type { RootParamList } from './types';

export const LINKING: LinkingOptions<RootParamList> = {
  prefixes: ['aangan://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Home: '',
          MyJobs: 'my-jobs',
          MyApplications: 'my-applications',
          Chats: 'chats',
          Settings: 'settings',
        },
      },
      Notifications: 'notifications',
      PrivacyNotice: 'privacy',
      Chat: 'chats/:conversationId',
      PostJob: 'post-job',
      JobDetail: 'jobs/:jobId',
      Applicants: 'jobs/:jobId/applicants',
      ProfessionalSearch: 'nearby/:category',
      ProfessionalProfile: 'professionals/:professionalId',
      ProfileEditor: 'profile',
      MyWeek: 'week',
      Kyc: 'verify',
      AccountDetails: 'settings/details',
      PushSettings: 'settings/push',
      BlockedUsers: 'settings/blocked',
      SwitchRole: 'settings/role',
      DeleteAccount: 'settings/delete',
      Agreements: 'agreements',
      Agreement: 'agreements/:agreementId',
      AgreementEditor: 'applications/:applicationId/offer',
    },
  },
};
